import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { MacroBar } from '@/components/charts/MacroBar';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Flex';
import { Quantity } from '@/components/common/Quantity';
import { MacroRow } from '@/components/products/MacroRow';
import { strings } from '@/constants/i18n';
import { formatNumber } from '@/constants/i18n/format';
import { space } from '@/constants/theme';
import type { Recipe } from '@/domain/recipe';
import { calculateTotals, divideTotals } from '@/domain/recipeTotals';

type RecipeSummaryProps = { recipe: Recipe };

export const RecipeSummary = memo(function RecipeSummary({ recipe }: RecipeSummaryProps) {
  const { name, servings, ingredients } = recipe;
  const { servingCount, ingredientCount, perServingCaption } = strings.recipes;
  const perServing = divideTotals(calculateTotals(ingredients), servings);

  return (
    <Column gap="xs" style={styles.summary}>
      <Row align="start">
        <Column isFlexible>
          <AppText variant="subheading" numberOfLines={2}>
            {name}
          </AppText>
          <AppText
            variant="caption"
            color="textFaint"
          >{`${servingCount(servings)} · ${ingredientCount(ingredients.length)}`}</AppText>
        </Column>
        <Column style={styles.energy}>
          <Quantity value={formatNumber(perServing.kcal, 0)} unit={strings.nutrients.kcalUnit} />
          <AppText variant="micro" color="textFaint">
            {perServingCaption}
          </AppText>
        </Column>
      </Row>
      <MacroBar grams={perServing} />
      <MacroRow grams={perServing} />
    </Column>
  );
});

const styles = StyleSheet.create({
  summary: { padding: space.xxs },
  energy: { alignItems: 'flex-end' },
});
