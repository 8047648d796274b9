import { View } from 'react-native';

import type { FoodSelection } from '@/domain/food';
import { useAppStore } from '@/store/useAppStore';

import { DataCredit } from './DataCredit';

type SelectionCreditsProps = { selections: readonly FoodSelection[] };

/** Credits each database that the values of `selections` came from. */
export function SelectionCredits({ selections }: SelectionCreditsProps) {
  const products = useAppStore((state) => state.products);
  const hasBasicFood = selections.some(({ snapshot }) => snapshot.usdaNumber !== null);
  const hasOnlineProduct = selections.some(
    ({ productId }) => productId !== null && products[productId]?.source === 'online',
  );
  return (
    <View>
      {hasBasicFood && <DataCredit source="basic" />}
      {hasOnlineProduct && <DataCredit source="online" />}
    </View>
  );
}
