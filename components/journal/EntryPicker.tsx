import { FlatList } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { SelectableRow } from '@/components/common/SelectableRow';
import { FullScreenModal } from '@/components/layout/FullScreenModal';
import { useListProps } from '@/components/layout/useListProps';
import { strings } from '@/constants/i18n';
import { formatLongDate, formatMeasurement } from '@/constants/i18n/format';
import { hasTapeMeasurement, type JournalEntry } from '@/domain/journalEntry';
import { selectUnitSystem } from '@/store/selectors';
import { useAppStore } from '@/store/useAppStore';

type EntryPickerProps = {
  entries: JournalEntry[];
  selectedId: string;
  onPick: (entry: JournalEntry) => void;
  onClose: () => void;
};

export function EntryPicker({ entries, selectedId, onPick, onClose }: EntryPickerProps) {
  const unitSystem = useAppStore(selectUnitSystem);
  const { pickerTitle, tapeBadge } = strings.journal.compare;
  return (
    <FullScreenModal title={pickerTitle} onClose={onClose}>
      <FlatList
        {...useListProps()}
        data={entries}
        renderItem={({ item: entry }) => (
          <SelectableRow
            role="radio"
            title={formatLongDate(entry.date)}
            subtitle={
              entry.weightKg === null
                ? undefined
                : formatMeasurement('weightKg', entry.weightKg, unitSystem)
            }
            trailing={hasTapeMeasurement(entry) && <Badge label={tapeBadge} tone="good" />}
            isChecked={entry.id === selectedId}
            onPress={() => onPick(entry)}
          />
        )}
      />
    </FullScreenModal>
  );
}
