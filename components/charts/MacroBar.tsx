import { StyleSheet, View } from 'react-native';

import { colors, nutrientColors, radii, sizes, space } from '@/constants/theme';
import { calculateEnergyShares, MACROS, type Macro } from '@/domain/nutrients';

type MacroBarProps = { grams: Record<Macro, number> };

/** Shares of energy. It is decorative, so a MacroRow goes with it. */
export function MacroBar({ grams }: MacroBarProps) {
  const shares = calculateEnergyShares(grams);
  return (
    <View aria-hidden style={styles.bar}>
      {MACROS.filter((macro) => shares[macro] > 0).map((macro) => (
        <View key={macro} style={{ flex: shares[macro], backgroundColor: nutrientColors[macro] }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: space.hair,
    height: sizes.bar,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.well,
  },
});
