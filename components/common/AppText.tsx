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
      style={[styles[variant], colorStyles[color], isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ ...textStyles, centered: { textAlign: 'center' } });

const colorStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
