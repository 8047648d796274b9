import { BasicFoodLoader } from '@/components/products/BasicFoodLoader';
import { FoodSwapScreen } from '@/components/substitute/FoodSwapScreen';
import { RecipeSwapScreen } from '@/components/substitute/RecipeSwapScreen';
import { useRouteParam } from '@/hooks/useRouteParam';
import { findRecord } from '@/store/storedData';
import { useAppStore } from '@/store/useAppStore';

export default function SubstituteRoute() {
  const recipeId = useRouteParam('recipe');
  const rowId = useRouteParam('row');
  const usdaNumber = useRouteParam('usda');
  const productId = useRouteParam('product');
  const product = useAppStore((state) => findRecord(state.products, productId));

  if (recipeId) return <RecipeSwapScreen recipeId={recipeId} rowId={rowId} />;
  if (usdaNumber) {
    return (
      <BasicFoodLoader usdaNumber={usdaNumber}>
        {(food) => <FoodSwapScreen initialOriginal={food} />}
      </BasicFoodLoader>
    );
  }
  return (
    <FoodSwapScreen initialOriginal={product} isLinkedProductMissing={!!productId && !product} />
  );
}
