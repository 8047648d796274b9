import { DeleteDialog, type DeleteDialogCallbacks } from '@/components/common/DeleteDialog';
import { strings } from '@/constants/i18n';
import type { Recipe } from '@/domain/recipe';
import { useAppStore } from '@/store/useAppStore';

type DeleteRecipeDialogProps = DeleteDialogCallbacks & { recipe: Recipe };

export function DeleteRecipeDialog({ recipe, ...callbacks }: DeleteRecipeDialogProps) {
  const deleteRecipe = useAppStore((state) => state.deleteRecipe);
  const { deleteTitle, deleteMessage, deleted } = strings.recipes;
  return (
    <DeleteDialog
      {...callbacks}
      title={deleteTitle}
      message={deleteMessage(recipe.name)}
      successMessage={deleted}
      deleteRecord={() => deleteRecipe(recipe.id)}
    />
  );
}
