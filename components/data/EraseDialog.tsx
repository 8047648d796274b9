import { useState } from 'react';

import { strings } from '@/constants/i18n';

import { ConfirmDialog } from '../common/ConfirmDialog';
import { Notice } from '../common/Notice';
import { SelectableRow } from '../common/SelectableRow';

type EraseDialogProps = {
  hasBackup: boolean;
  backupStatus: string;
  onConfirm: () => void;
  onCancel: () => void;
};

export function EraseDialog({ hasBackup, backupStatus, onConfirm, onCancel }: EraseDialogProps) {
  // Without the checkbox, the second tap of a double tap could land on the confirm button.
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const { erase } = strings.data;

  return (
    <ConfirmDialog
      title={erase.question}
      message={erase.message}
      confirmLabel={erase.confirm}
      isDestructive
      isConfirmDisabled={!isAcknowledged}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <Notice
        tone={hasBackup ? 'neutral' : 'caution'}
        title={backupStatus}
        message={hasBackup ? erase.checkBackup : erase.backUpFirst}
      />
      <SelectableRow
        role="checkbox"
        title={erase.acknowledgement}
        isChecked={isAcknowledged}
        onPress={() => setIsAcknowledged(!isAcknowledged)}
      />
    </ConfirmDialog>
  );
}
