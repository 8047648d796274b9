import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconButton } from '@/components/common/IconButton';
import { BottomBar } from '@/components/layout/BottomBar';
import { FormScreen } from '@/components/layout/FormScreen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { strings } from '@/constants/i18n';
import type { JournalEntry } from '@/domain/journalEntry';
import { useEntryDeletion } from '@/hooks/useEntryDeletion';
import { useEntryForm } from '@/hooks/useEntryForm';

import { EntryFields } from './EntryFields';
import { getMergeDialogProps } from './mergeDialogProps';
import { MissingMeasurementError } from './MissingMeasurementError';

type EntryScreenProps = { storedEntry?: JournalEntry };

export function EntryScreen({ storedEntry }: EntryScreenProps) {
  const { control, exitGuard, pendingMerge, scrollRef, submitEntry } = useEntryForm(storedEntry);
  const deleteEntry = useEntryDeletion();
  const { form, newEntry } = strings.journal;

  const deleteButton = storedEntry && (
    <IconButton
      icon="trash-outline"
      label={form.delete}
      isFilled
      onPress={() => {
        void deleteEntry(storedEntry);
        exitGuard.exitWithoutAsking();
      }}
    />
  );

  return (
    <FormScreen
      title={storedEntry ? form.editTitle : newEntry}
      exitGuard={exitGuard}
      headerAction={deleteButton}
    >
      <ScrollContent ref={scrollRef}>
        <EntryFields control={control} storedEntry={storedEntry} />
      </ScrollContent>
      <BottomBar>
        <MissingMeasurementError control={control} />
        <Button label={form.save} onPress={submitEntry} />
      </BottomBar>
      {pendingMerge && <ConfirmDialog {...getMergeDialogProps(pendingMerge)} />}
    </FormScreen>
  );
}
