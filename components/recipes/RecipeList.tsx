import { router } from 'expo-router';
import { useState } from 'react';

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
        initialRowCount={5}
        header={
          <Column gap="xs">
            <TabHeading title={title} />
            {hasRecipes && <SearchField label={search} value={query} onChangeText={setQuery} />}
            <DraftList />
          </Column>
        }
        emptyState={emptyState}
        renderContent={(recipe) => <RecipeSummary recipe={recipe} />}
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
