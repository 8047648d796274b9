import { strings } from '@/constants/i18n';

import { ConfirmDialog } from './ConfirmDialog';

type DiscardDialogProps = { onDiscard: () => void; onCancel: () => void };

export function DiscardDialog({ onDiscard, onCancel }: DiscardDialogProps) {
  const { title, message, confirm, cancel } = strings.common.discard;
  return (
    <ConfirmDialog
      title={title}
      message={message}
      confirmLabel={confirm}
      cancelLabel={cancel}
      isDestructive
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
