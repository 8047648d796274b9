import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { cardSurfaceStyle } from '@/components/common/Card';
import { Quantity } from '@/components/common/Quantity';
import { Touchable } from '@/components/common/Touchable';
import { strings } from '@/constants/i18n';
import { formatNumber } from '@/constants/i18n/format';
import { space } from '@/constants/theme';
import { calculateAmounts, type NutrientsPer100g } from '@/domain/nutrients';

import { describeMacros, MacroRow } from './MacroRow';

export type FoodRowStatus = keyof typeof strings.products.badges;

type FoodRowProps = {
  food: NutrientsPer100g & { name: string; brand?: string | null; usdaNumber?: string | null };
  status?: FoodRowStatus;
  onPress: () => void;
};

export function FoodRow({ food, status, onPress }: FoodRowProps) {
  const { kcalUnit, per100g } = strings.nutrients;
  const amounts = calculateAmounts(food, 100);
  const name = food.name || strings.products.unnamed;
  const kcal = formatNumber(amounts.kcal, 0);
  const statusLabel = status && strings.products.badges[status];
  const descriptionParts = [
    name,
    food.brand,
    statusLabel,
    `${kcal} ${kcalUnit} ${per100g}`,
    describeMacros(amounts),
  ];
  const energy = <Quantity variant="subheading" value={kcal} unit={kcalUnit} />;

  return (
    <Touchable
      testID={food.usdaNumber ? `food-${food.usdaNumber}` : undefined}
      aria-label={descriptionParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[cardSurfaceStyle, styles.row]}
    >
      <View style={styles.description}>
        <AppText variant="label" numberOfLines={2}>
          {name}
        </AppText>
        {!!food.brand && (
          <AppText variant="caption" color="textFaint" numberOfLines={1}>
            {food.brand}
          </AppText>
        )}
        <MacroRow grams={amounts} />
      </View>
      {statusLabel ? (
        <View style={styles.energy}>
          {energy}
          <AppText variant="captionBold" color={status === 'saved' ? 'good' : 'caution'}>
            {statusLabel}
          </AppText>
        </View>
      ) : (
        energy
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  description: { flex: 1, gap: space.hair },
  energy: { alignItems: 'flex-end' },
});
