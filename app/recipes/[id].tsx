import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { RecipeEditorScreen } from '@/components/recipes/RecipeEditorScreen';
import { useRouteRecord } from '@/hooks/useRouteRecord';

export default function RecipeRoute() {
  const recipe = useRouteRecord('recipes');
  const draft = useRouteRecord('drafts');
  const id = recipe?.id ?? draft?.id;
  return id ? <RecipeEditorScreen key={id} recipeId={id} /> : <NotFoundScreen tab="recipes" />;
}
