import { strings } from '@/constants/i18n';
import { useWriteFeedback } from '@/hooks/useToast';

import { ConfirmDialog } from './ConfirmDialog';

export type DeleteDialogCallbacks = { onDeleted?: () => void; onClose: () => void };

type DeleteDialogProps = DeleteDialogCallbacks & {
  title: string;
  message: string;
  successMessage: string;
  deleteRecord: () => Promise<boolean>;
};

export function DeleteDialog({
  successMessage,
  deleteRecord,
  onDeleted,
  onClose,
  ...dialogProps
}: DeleteDialogProps) {
  const acknowledgeWrite = useWriteFeedback();

  function confirmDeletion() {
    void acknowledgeWrite(deleteRecord(), { message: successMessage });
    onClose();
    onDeleted?.();
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      confirmLabel={strings.common.delete}
      isDestructive
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
