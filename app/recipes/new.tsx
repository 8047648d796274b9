import { useState } from 'react';

import { RecipeEditorScreen } from '@/components/recipes/RecipeEditorScreen';
import { createId } from '@/services/ids';

export default function NewRecipeRoute() {
  const [recipeId] = useState(createId);
  return <RecipeEditorScreen recipeId={recipeId} />;
}
