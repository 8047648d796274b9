import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { getToday } from '@/domain/dates';
import { createEmptyEntry, type JournalEntry } from '@/domain/journalEntry';
import {
  createMeasurementInput,
  parseMeasurementInput,
  type MeasurementInput,
} from '@/domain/measurementInput';
import { JOURNAL_MEASUREMENT_KEYS, type JournalMeasurementKey } from '@/domain/measurements';
import { mapKeysToValues } from '@/domain/objects';
import { createId } from '@/services/ids';
import { selectUnitSystem } from '@/store/selectors';
import { useAppStore } from '@/store/useAppStore';

import { useEntrySave } from './useEntrySave';
import { useExitGuard } from './useExitGuard';
import { useScrollReset } from './useScrollReset';

export type EntryFormValues = Record<JournalMeasurementKey, MeasurementInput> & {
  date: string;
  note: string;
};

export function hasMeasurementInput(values: EntryFormValues): boolean {
  return JOURNAL_MEASUREMENT_KEYS.some(
    (key) => parseMeasurementInput(values[key]).error !== 'empty',
  );
}

export function useEntryForm(storedEntry: JournalEntry | undefined) {
  const unitSystem = useAppStore(selectUnitSystem);
  // The id is fixed when the form opens, so a double tap on Save writes one record.
  const [entry] = useState(() => storedEntry ?? createEmptyEntry(createId(), getToday()));
  const { control, formState, handleSubmit } = useForm<EntryFormValues>({
    defaultValues: {
      ...mapKeysToValues(JOURNAL_MEASUREMENT_KEYS, (key) =>
        createMeasurementInput(key, entry[key], unitSystem),
      ),
      date: entry.date,
      note: entry.note,
    },
  });
  const exitGuard = useExitGuard(formState.isDirty, '/journal');
  const { saveEntry, pendingMerge } = useEntrySave(exitGuard.exitWithoutAsking);
  const { scrollRef, scrollToTop } = useScrollReset();

  function saveValues(values: EntryFormValues) {
    if (!hasMeasurementInput(values) || exitGuard.hasExited) return;
    const measurements = mapKeysToValues(
      JOURNAL_MEASUREMENT_KEYS,
      (key) => parseMeasurementInput(values[key]).value,
    );
    saveEntry({ ...entry, ...measurements, date: values.date, note: values.note.trim() });
  }

  // react-hook-form focuses an invalid text field, but it cannot focus the date picker.
  const submitEntry = handleSubmit(saveValues, (errors) => errors.date && scrollToTop());
  return { control, exitGuard, pendingMerge, scrollRef, submitEntry };
}
