import { DeleteDialog, type DeleteDialogCallbacks } from '@/components/common/DeleteDialog';
import { strings } from '@/constants/i18n';
import { selectRecipeCountUsing } from '@/store/selectors';
import { useAppStore } from '@/store/useAppStore';

type DeleteProductDialogProps = DeleteDialogCallbacks & { productId: string };

export function DeleteProductDialog({ productId, ...callbacks }: DeleteProductDialogProps) {
  const recipeCount = useAppStore((state) => selectRecipeCountUsing(state, productId));
  const deleteProduct = useAppStore((state) => state.deleteProduct);
  const { deleteTitle, deleteMessage, deleted } = strings.products.form;
  return (
    <DeleteDialog
      {...callbacks}
      title={deleteTitle}
      message={deleteMessage(recipeCount)}
      successMessage={deleted}
      deleteRecord={() => deleteProduct(productId)}
    />
  );
}
