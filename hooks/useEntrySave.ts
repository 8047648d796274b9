import { useState } from 'react';

import { strings } from '@/constants/i18n';
import { mergeEntries } from '@/domain/entryMerge';
import type { JournalEntry } from '@/domain/journalEntry';
import { selectConflictingEntry } from '@/store/selectors';
import { useAppStore } from '@/store/useAppStore';

import { useWriteFeedback } from './useToast';

export type PendingMerge = {
  existing: JournalEntry;
  incoming: JournalEntry;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Saves an entry. When its date is taken, `pendingMerge` holds the merge to confirm. */
export function useEntrySave(onSaved?: () => void) {
  const acknowledgeWrite = useWriteFeedback();
  const [incoming, setIncoming] = useState<JournalEntry | null>(null);
  const existing = useAppStore((state) => incoming && selectConflictingEntry(state, incoming));

  function completeSave(write: Promise<boolean>) {
    setIncoming(null);
    void acknowledgeWrite(write, { message: strings.journal.saved });
    onSaved?.();
  }

  function saveEntry(entry: JournalEntry) {
    const state = useAppStore.getState();
    if (selectConflictingEntry(state, entry)) setIncoming(entry);
    else completeSave(state.saveEntry(entry));
  }

  if (!incoming || !existing) return { saveEntry, pendingMerge: null };

  const { saveMergedEntry } = useAppStore.getState();
  const pendingMerge: PendingMerge = {
    existing,
    incoming,
    onConfirm: () => completeSave(saveMergedEntry(mergeEntries(existing, incoming), incoming.id)),
    onCancel: () => setIncoming(null),
  };
  return { saveEntry, pendingMerge };
}
