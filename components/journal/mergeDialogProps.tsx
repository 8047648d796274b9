import { strings } from '@/constants/i18n';
import { formatLongDate } from '@/constants/i18n/format';
import { isMergedNoteTooLong } from '@/domain/entryMerge';
import type { PendingMerge } from '@/hooks/useEntrySave';

import { MergePreview } from './MergePreview';

/** The ConfirmDialog props that offer a merge into the entry of a taken date. */
export function getMergeDialogProps({ existing, incoming, onConfirm, onCancel }: PendingMerge) {
  const { title, message, confirm } = strings.journal.merge;
  return {
    title,
    message: message(formatLongDate(existing.date)),
    confirmLabel: confirm,
    isConfirmDisabled: isMergedNoteTooLong(existing, incoming),
    onConfirm,
    onCancel,
    children: <MergePreview existing={existing} incoming={incoming} />,
  };
}
