import { useCallback } from 'react';

import { strings } from '@/constants/i18n';
import { mergeEntries } from '@/domain/entryMerge';
import type { JournalEntry } from '@/domain/journalEntry';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import { truncateText } from '@/domain/text';
import { selectConflictingEntry } from '@/store/selectors';
import { useAppStore } from '@/store/useAppStore';

import { useWriteFeedback } from './useToast';

function restoreEntry(entry: JournalEntry) {
  const state = useAppStore.getState();
  // An import or another browser tab may have taken the date since the deletion.
  const newerEntry = selectConflictingEntry(state, entry);
  if (!newerEntry) return state.saveEntry(entry);

  // The newer note comes first, so that only the deleted one can be shortened.
  const note = truncateText(mergeEntries(newerEntry, entry).note, MAX_TEXT_LENGTH.note);
  return state.saveMergedEntry({ ...mergeEntries(entry, newerEntry), note }, newerEntry.id);
}

/** Returns a function that deletes an entry and offers Undo. */
export function useEntryDeletion() {
  const acknowledgeWrite = useWriteFeedback();
  const deleteEntry = useAppStore((state) => state.deleteEntry);
  return useCallback(
    (entry: JournalEntry) =>
      acknowledgeWrite(deleteEntry(entry.id), {
        message: strings.journal.deleted,
        onUndo: () => restoreEntry(entry),
      }),
    [acknowledgeWrite, deleteEntry],
  );
}
