import { createContext, useContext } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, textStyles, type ColorName, type TextVariant } from '@/constants/theme';

/** The largest system text scale that the enclosing layout can hold. */
export const MaxFontScaleContext = createContext(2);

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  headingLevel?: 1 | 2;
};

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  headingLevel,
  style,
  ...textProps
}: AppTextProps) {
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <Text
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      maxFontSizeMultiplier={maxFontScale}
      style={[
        styles.base,
        styles[variant],
        colorStyles[color],
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...textStyles,
  // Lets a long word wrap inside a row on the web, as it does on a phone.
  base: { minWidth: 0 },
  centered: { textAlign: 'center' },
});

const colorStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
