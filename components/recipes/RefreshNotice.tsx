import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Notice } from '@/components/common/Notice';
import { strings } from '@/constants/i18n';
import type { DraftRow } from '@/domain/recipe';
import { findCurrentSnapshot, getSnapshotStatus, refreshSnapshots } from '@/domain/snapshotStatus';
import type { DraftUpdater } from '@/hooks/useRecipeDraft';
import { useAppStore } from '@/store/useAppStore';

import { SnapshotChanges } from './SnapshotChanges';

type RefreshNoticeProps = { rows: DraftRow[]; updateDraft: DraftUpdater };

export function RefreshNotice({ rows, updateDraft }: RefreshNoticeProps) {
  const products = useAppStore((state) => state.products);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const outdatedRows = rows.filter((row) => getSnapshotStatus(row, products) === 'outdated');
  const { notice, action, title, message, confirm } = strings.recipes.refresh;
  if (outdatedRows.length === 0) return null;

  function refreshRows() {
    setIsDialogOpen(false);
    updateDraft((draft) => refreshSnapshots(draft, products));
  }

  return (
    <>
      <Notice tone="caution" icon="refresh" message={notice(outdatedRows.length)}>
        <Button label={action} variant="secondary" onPress={() => setIsDialogOpen(true)} />
      </Notice>
      {isDialogOpen && (
        <ConfirmDialog
          title={title}
          message={message}
          confirmLabel={confirm}
          onConfirm={refreshRows}
          onCancel={() => setIsDialogOpen(false)}
        >
          {outdatedRows.map((row) => (
            <SnapshotChanges
              key={row.rowId}
              before={row.snapshot}
              after={findCurrentSnapshot(row, products) ?? row.snapshot}
            />
          ))}
        </ConfirmDialog>
      )}
    </>
  );
}
