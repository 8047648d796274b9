import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { strings } from '@/constants/i18n';
import { formatNutrient, formatNutrientDifference } from '@/constants/i18n/format';
import { colors, nutrientColors, opacities, radii, sizes, space } from '@/constants/theme';
import type { NutrientComparison } from '@/domain/swapComparison';

/** The original on the left and the replacement on the right, with bars that grow from the centre. */
export function NutrientComparisonRow({ nutrient, before, after, difference }: NutrientComparison) {
  const maxAmount = Math.max(before ?? 0, after ?? 0);

  function getBarStyle(amount: number | null) {
    const percent = amount ? (amount / maxAmount) * 100 : 0;
    return { width: `${percent}%`, backgroundColor: nutrientColors[nutrient] } as const;
  }

  return (
    <View accessible testID={`comparison-${nutrient}`} style={styles.comparison}>
      <View style={styles.row}>
        <AppText variant="caption" color="textSoft" style={styles.before}>
          {formatNutrient(nutrient, before)}
        </AppText>
        <AppText variant="caption" color="textSoft" isCentered style={styles.label}>
          {`${strings.nutrients.shortLabels[nutrient]}  `}
          <AppText variant="captionBold">{formatNutrientDifference(nutrient, difference)}</AppText>
        </AppText>
        <AppText variant="captionBold" style={styles.after}>
          {formatNutrient(nutrient, after)}
        </AppText>
      </View>
      <View style={styles.row}>
        <View style={styles.track}>
          <View style={[styles.bar, styles.beforeBar, getBarStyle(before)]} />
        </View>
        <View style={styles.track}>
          <View style={[styles.bar, getBarStyle(after)]} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  comparison: { gap: space.xxs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xxs },
  before: { flex: 1 },
  label: { flex: 2 },
  after: { flex: 1, textAlign: 'right' },
  track: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.well },
  bar: { height: sizes.dot, borderRadius: radii.pill },
  beforeBar: { alignSelf: 'flex-end', opacity: opacities.secondary },
});
