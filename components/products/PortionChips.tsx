import { memo } from 'react';

import { Chip } from '@/components/common/Chip';
import { Row } from '@/components/common/Flex';
import { strings } from '@/constants/i18n';
import { formatGrams, formatNumber } from '@/constants/i18n/format';
import { useBasicFoods } from '@/hooks/useBasicFoods';

type PortionChipsProps = { usdaNumber: string | null; onPick: (gramsText: string) => void };

/** The household portions of a basic food. Each fills in its grams. */
export const PortionChips = memo(function PortionChips({ usdaNumber, onPick }: PortionChipsProps) {
  const catalog = useBasicFoods().value;
  const portions = usdaNumber === null ? undefined : catalog?.getFood(usdaNumber)?.portions;
  if (!portions?.length) return null;

  return (
    <Row gap="xs" isWrapping>
      {portions.map(({ label, grams }) => {
        const chipLabel = strings.products.portion(label, formatGrams(grams));
        return (
          <Chip key={chipLabel} label={chipLabel} onPress={() => onPick(formatNumber(grams, 2))} />
        );
      })}
    </Row>
  );
});
