import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Flex';
import { Touchable } from '@/components/common/Touchable';
import { strings } from '@/constants/i18n';
import { colors, radii, space } from '@/constants/theme';
import type { FoodSnapshot } from '@/domain/food';
import type { Basis } from '@/domain/nutrients';
import { calculateSubstitution } from '@/domain/substitution';
import { compareFoods, findMainDifferences } from '@/domain/swapComparison';

import { formatReplacementGrams } from './formatReplacementGrams';

type SuggestionRowProps = {
  original: FoodSnapshot;
  replacement: FoodSnapshot;
  grams: number;
  basis: Basis;
  onPress: () => void;
};

export function SuggestionRow({
  original,
  replacement,
  grams,
  basis,
  onPress,
}: SuggestionRowProps) {
  const pair = { original, replacement };
  const substitution = calculateSubstitution(pair, grams, basis);
  const comparisons = substitution && compareFoods(pair, grams, substitution.replacementGrams);

  return (
    <Touchable
      testID={replacement.usdaNumber ? `suggestion-${replacement.usdaNumber}` : undefined}
      onPress={onPress}
      style={styles.row}
    >
      <Column isFlexible>
        <AppText variant="label" numberOfLines={2}>
          {replacement.name}
        </AppText>
        {comparisons && (
          <AppText variant="caption" color="textSoft">
            {strings.substitute.mainDifference(findMainDifferences(comparisons, basis)[0])}
          </AppText>
        )}
      </Column>
      <AppText variant="subheading" color="accentLight">
        {formatReplacementGrams(substitution)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.well,
  },
});
