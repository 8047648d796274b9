import { router } from 'expo-router';

import { Button } from '@/components/common/Button';
import { BottomBar } from '@/components/layout/BottomBar';
import { RecipeList } from '@/components/recipes/RecipeList';
import { strings } from '@/constants/i18n';
import { selectRecipesRecentFirst } from '@/store/selectors';
import { useAppStore } from '@/store/useAppStore';

export default function RecipesRoute() {
  const hasRecipes = useAppStore((state) => selectRecipesRecentFirst(state).length > 0);
  const { newRecipe, createFirst } = strings.recipes;
  return (
    <>
      <RecipeList hasRecipes={hasRecipes} />
      <BottomBar>
        <Button
          label={hasRecipes ? newRecipe : createFirst}
          icon="add"
          onPress={() => router.navigate('/recipes/new')}
        />
      </BottomBar>
    </>
  );
}
