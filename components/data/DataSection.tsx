import { router } from 'expo-router';

import { strings } from '@/constants/i18n';
import { formatShortDate } from '@/constants/i18n/format';
import { toIsoDate } from '@/domain/dates';
import { useDataActions } from '@/hooks/data/useDataActions';
import { selectEntriesNewestFirst } from '@/store/selectors';
import { useAppStore } from '@/store/useAppStore';

import { ActionRow } from '../common/ActionRow';
import { Card } from '../common/Card';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { EraseDialog } from './EraseDialog';
import { RestoreScreen } from './RestoreScreen';

const { common, data } = strings;

function describeLastBackup(lastBackupAt: string | null): string {
  if (lastBackupAt === null) return data.backup.never;
  return data.backup.lastBackup(formatShortDate(toIsoDate(new Date(lastBackupAt))));
}

export function DataSection() {
  const lastBackupAt = useAppStore((state) => state.usage.lastBackupAt);
  const hasEntries = useAppStore((state) => selectEntriesNewestFirst(state).length > 0);
  const { overlay, closeOverlay, ...actions } = useDataActions();
  const backupStatus = describeLastBackup(lastBackupAt);

  return (
    <Card title={data.title} subtitle={data.subtitle}>
      <ActionRow
        icon="shield-checkmark-outline"
        title={data.backup.title}
        subtitle={backupStatus}
        onPress={actions.createBackup}
      />
      <ActionRow
        icon="refresh-outline"
        title={data.restore.title}
        subtitle={data.restore.hint}
        onPress={actions.chooseBackup}
      />
      <ActionRow
        icon="share-outline"
        title={data.export.title}
        subtitle={hasEntries ? data.export.hint : data.export.emptyHint}
        disabled={!hasEntries}
        onPress={actions.exportJournal}
      />
      <ActionRow
        icon="download-outline"
        title={data.import.title}
        subtitle={data.import.hint}
        onPress={() => router.navigate('/journal/import')}
      />
      <ActionRow
        icon="trash-outline"
        tone="danger"
        title={data.erase.title}
        subtitle={data.erase.hint}
        onPress={actions.requestErase}
      />

      {overlay?.kind === 'restore' && (
        <RestoreScreen backup={overlay.backup} onClose={closeOverlay} />
      )}
      {overlay?.kind === 'failure' && (
        <ConfirmDialog
          title={overlay.title}
          message={overlay.message}
          confirmLabel={common.close}
          cancelLabel={null}
          onConfirm={closeOverlay}
          onCancel={closeOverlay}
        />
      )}
      {overlay?.kind === 'backupConfirmation' && (
        <ConfirmDialog
          {...data.backup.confirmation}
          onConfirm={actions.confirmBackup}
          onCancel={closeOverlay}
        />
      )}
      {overlay?.kind === 'erase' && (
        <EraseDialog
          hasBackup={lastBackupAt !== null}
          backupStatus={backupStatus}
          onConfirm={actions.confirmErase}
          onCancel={closeOverlay}
        />
      )}
    </Card>
  );
}
