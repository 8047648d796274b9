import { getBasicProductId, type BasicFood } from '@/domain/food';
import { useAppStore } from '@/store/useAppStore';

import { FoodRow } from './FoodRow';

type BasicFoodRowProps = { food: BasicFood; onPick: (food: BasicFood) => void };

export function BasicFoodRow({ food, onPick }: BasicFoodRowProps) {
  const isSaved = useAppStore((state) => getBasicProductId(food.usdaNumber) in state.products);
  return (
    <FoodRow food={food} status={isSaved ? 'saved' : undefined} onPress={() => onPick(food)} />
  );
}
