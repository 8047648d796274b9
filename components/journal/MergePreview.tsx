import { AppText } from '@/components/common/AppText';
import { ChangeRow } from '@/components/common/ChangeRow';
import { Notice } from '@/components/common/Notice';
import { strings } from '@/constants/i18n';
import { formatMeasurement, UNKNOWN_VALUE } from '@/constants/i18n/format';
import { isMergedNoteTooLong, listMergeChanges, mergeEntries } from '@/domain/entryMerge';
import type { JournalEntry } from '@/domain/journalEntry';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import { selectUnitSystem } from '@/store/selectors';
import { useAppStore } from '@/store/useAppStore';

type MergePreviewProps = { existing: JournalEntry; incoming: JournalEntry };

export function MergePreview({ existing, incoming }: MergePreviewProps) {
  const unitSystem = useAppStore(selectUnitSystem);
  const { noChanges, mergedNote, noteTooLong } = strings.journal.merge;
  const changes = listMergeChanges(existing, incoming);
  const { note } = mergeEntries(existing, incoming);

  return (
    <>
      {changes.length === 0 && <AppText variant="label">{noChanges}</AppText>}
      {changes.map(({ key, before, after }) => (
        <ChangeRow
          key={key}
          label={strings.measurements.labels[key]}
          before={before === null ? UNKNOWN_VALUE : formatMeasurement(key, before, unitSystem)}
          after={formatMeasurement(key, after, unitSystem)}
        />
      ))}
      {isMergedNoteTooLong(existing, incoming) && (
        <Notice tone="danger" message={noteTooLong(MAX_TEXT_LENGTH.note)} />
      )}
      {note !== existing.note && (
        <Notice icon="document-text-outline" title={mergedNote} message={note} />
      )}
    </>
  );
}
