import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Column, Row } from '@/components/common/Flex';
import { strings } from '@/constants/i18n';
import { formatGrams } from '@/constants/i18n/format';
import { compareFoods, findMainDifferences } from '@/domain/swapComparison';
import type { SwapForm } from '@/hooks/useSwapForm';

import { NutrientComparisonRow } from './NutrientComparisonRow';

type SwapComparisonProps = { form: SwapForm };

const TRADE_OFF_DIFFERENCE_COUNT = 2;

export function SwapComparison({ form: { pair, grams, substitution } }: SwapComparisonProps) {
  // Under 1 g the rounded amount is 0, and comparing against it would mislead.
  if (pair === null || grams === null || !substitution?.replacementGrams) return null;

  const { basis, replacementGrams } = substitution;
  const comparisons = compareFoods(pair, grams, replacementGrams);
  const differences = findMainDifferences(comparisons, basis).slice(0, TRADE_OFF_DIFFERENCE_COUNT);

  return (
    <Card title={strings.substitute.comparisonTitle}>
      <AppText color="textSoft">{strings.substitute.tradeOff(basis, differences)}</AppText>
      <Row align="start">
        <Column isFlexible>
          <AppText variant="subheading" color="textSoft">
            {formatGrams(grams)}
          </AppText>
          <AppText variant="caption" color="textFaint" numberOfLines={2}>
            {pair.original.name}
          </AppText>
        </Column>
        <Column isFlexible>
          <AppText variant="subheading" style={styles.replacement}>
            {formatGrams(replacementGrams)}
          </AppText>
          <AppText variant="caption" color="textFaint" numberOfLines={2} style={styles.replacement}>
            {pair.replacement.name}
          </AppText>
        </Column>
      </Row>
      {comparisons.map((comparison) => (
        <NutrientComparisonRow key={comparison.nutrient} {...comparison} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ replacement: { textAlign: 'right' } });
