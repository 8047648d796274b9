import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Column } from '@/components/common/Flex';
import { SearchField } from '@/components/common/SearchField';
import { SwipeToDeleteList } from '@/components/common/SwipeToDeleteList';
import { TabHeading } from '@/components/layout/TabHeading';
import { strings } from '@/constants/i18n';
import type { Recipe } from '@/domain/recipe';
import { useRecipeSearch } from '@/hooks/useRecipeSearch';

import { DeleteRecipeDialog } from './DeleteRecipeDialog';
import { DraftList } from './DraftList';
import { RecipeSummary } from './RecipeSummary';

type RecipeListProps = { hasRecipes: boolean };

const VISIBLE_ROW_COUNT = 5;

/** A new search updates the rows below the first screen after the others are painted. */
function ListedRecipe({ recipe, index }: { recipe: Recipe; index: number }) {
  const deferredRecipe = useDeferredValue(recipe);
  return <RecipeSummary recipe={index < VISIBLE_ROW_COUNT ? recipe : deferredRecipe} />;
}

export function RecipeList({ hasRecipes }: RecipeListProps) {
  const [query, setQuery] = useState('');
  const [recipeToDelete, setRecipeToDelete] = useState<Recipe | null>(null);
  const recipes = useRecipeSearch(query);
  const { title, search, empty, noMatches } = strings.recipes;

  const emptyState = hasRecipes ? (
    <EmptyState icon="search-outline" title={noMatches.title} message={noMatches.message}>
      <Button label={noMatches.action} variant="text" onPress={() => setQuery('')} />
    </EmptyState>
  ) : (
    <EmptyState icon="restaurant-outline" {...empty} />
  );

  return (
    <>
      <SwipeToDeleteList
        items={recipes}
        initialRowCount={VISIBLE_ROW_COUNT}
        header={
          <Column gap="xs">
            <TabHeading title={title} />
            {hasRecipes && <SearchField label={search} value={query} onChangeText={setQuery} />}
            <DraftList />
          </Column>
        }
        emptyState={emptyState}
        renderContent={(recipe, index) => <ListedRecipe recipe={recipe} index={index} />}
        getKey={(_, index) => String(index)}
        getDeleteLabel={({ name }) => `${strings.common.delete} ${name}`}
        onOpen={({ id }) => router.navigate(`/recipes/${id}`)}
        onDelete={setRecipeToDelete}
      />
      {recipeToDelete && (
        <DeleteRecipeDialog recipe={recipeToDelete} onClose={() => setRecipeToDelete(null)} />
      )}
    </>
  );
}
