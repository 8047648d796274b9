import { useState } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Column } from '@/components/common/Flex';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { BasicFoodsStatus } from '@/components/products/BasicFoodsStatus';
import { strings } from '@/constants/i18n';
import { createSelection, type FoodSelection } from '@/domain/food';
import type { Basis } from '@/domain/nutrients';
import { getSuggestionOrders, type SuggestionOrder } from '@/domain/suggestions/suggestionOrder';
import { useBasicFoods } from '@/hooks/useBasicFoods';
import { selectProductsRecentFirst } from '@/store/selectors';
import { useAppStore } from '@/store/useAppStore';

import { SuggestionRow } from './SuggestionRow';

type SwapSuggestionsProps = {
  original: FoodSelection;
  grams: number;
  basis: Basis;
  onPick: (selection: FoodSelection) => void;
};

const RECENT_PRODUCT_COUNT = 5;

/** Everyday foods with the same role in a dish, or recent products when the role is unknown. */
export function SwapSuggestions({ original, grams, basis, onPick }: SwapSuggestionsProps) {
  const catalog = useBasicFoods().value;
  const recentProducts = useAppStore(selectProductsRecentFirst);
  const [chosenOrder, setChosenOrder] = useState<SuggestionOrder>('closest');
  if (catalog === null) return <BasicFoodsStatus />;

  const text = strings.substitute;
  const orders = getSuggestionOrders(basis);
  const order = orders.includes(chosenOrder) ? chosenOrder : 'closest';
  const request = { original: original.snapshot, grams, basis };
  const suggestions = catalog.suggestSwaps({ ...request, order });
  const foods =
    suggestions ??
    recentProducts.filter(({ id }) => id !== original.productId).slice(0, RECENT_PRODUCT_COUNT);
  if (suggestions === null && foods.length === 0) return null;

  return (
    <Card
      title={suggestions ? text.suggestionsTitle : strings.products.recent}
      subtitle={suggestions ? text.suggestionsSource : undefined}
    >
      {suggestions && foods.length > 1 && (
        <SegmentedControl
          label={text.orderGroup}
          options={orders}
          optionLabels={text.orders}
          value={order}
          onChange={setChosenOrder}
        />
      )}
      <Column gap="xs">
        {foods.length === 0 && <AppText color="textSoft">{text.noSuggestions}</AppText>}
        {foods.map((food) => (
          <SuggestionRow
            key={'id' in food ? food.id : food.usdaNumber}
            {...request}
            replacement={food}
            onPress={() => onPick(createSelection(food))}
          />
        ))}
      </Column>
    </Card>
  );
}
