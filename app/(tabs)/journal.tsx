import { router } from 'expo-router';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { SwipeToDeleteList } from '@/components/common/SwipeToDeleteList';
import { EntrySummary } from '@/components/journal/EntrySummary';
import { JournalHeader } from '@/components/journal/JournalHeader';
import { BottomBar } from '@/components/layout/BottomBar';
import { strings } from '@/constants/i18n';
import { formatLongDate } from '@/constants/i18n/format';
import { useEntryDeletion } from '@/hooks/useEntryDeletion';
import { selectEntriesNewestFirst, selectUnitSystem } from '@/store/selectors';
import { useAppStore } from '@/store/useAppStore';

export default function JournalRoute() {
  const entries = useAppStore(selectEntriesNewestFirst);
  const unitSystem = useAppStore(selectUnitSystem);
  const deleteEntry = useEntryDeletion();
  const { empty, newEntry, deleteEntryOn } = strings.journal;

  return (
    <>
      <SwipeToDeleteList
        items={entries}
        initialRowCount={3}
        header={<JournalHeader entryCount={entries.length} />}
        emptyState={
          <EmptyState icon="book-outline" title={empty.title} message={empty.message}>
            <Button
              label={empty.importAction}
              variant="text"
              onPress={() => router.navigate('/journal/import')}
            />
          </EmptyState>
        }
        renderContent={(entry) => <EntrySummary entry={entry} unitSystem={unitSystem} />}
        getKey={({ id }) => id}
        getTestId={({ date }) => `entry-${date}`}
        getDeleteLabel={({ date }) => deleteEntryOn(formatLongDate(date))}
        onOpen={({ id }) => router.navigate(`/journal/${id}`)}
        onDelete={deleteEntry}
      />
      <BottomBar>
        <Button label={newEntry} icon="add" onPress={() => router.navigate('/journal/new')} />
      </BottomBar>
    </>
  );
}
