import type { TextVariant } from '@/constants/theme';

import { AppText, type AppTextProps } from './AppText';

type QuantityProps = AppTextProps & { value: string; unit?: string };

const LARGE_VARIANTS: TextVariant[] = ['hero', 'display', 'title'];

/** A white number followed by a smaller grey unit. */
export function Quantity({ value, unit, variant = 'heading', ...textProps }: QuantityProps) {
  return (
    <AppText variant={variant} {...textProps}>
      {value}
      {!!unit && (
        <AppText variant={LARGE_VARIANTS.includes(variant) ? 'input' : 'unit'} color="textFaint">
          {unit === '%' ? unit : ` ${unit}`}
        </AppText>
      )}
    </AppText>
  );
}
