import { useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { SelectableRow } from '@/components/common/SelectableRow';
import { getMergeDialogProps } from '@/components/journal/mergeDialogProps';
import { strings } from '@/constants/i18n';
import { describeMeasurement } from '@/constants/i18n/describeMeasurements';
import { formatLongDate } from '@/constants/i18n/format';
import type { CalculatorMeasurementKey } from '@/domain/bodyValues';
import { getToday, type IsoDate } from '@/domain/dates';
import { createEmptyEntry } from '@/domain/journalEntry';
import { usePrefillDates, type CalculatorFormValues } from '@/hooks/useCalculatorForm';
import { useEntrySave } from '@/hooks/useEntrySave';
import { createId } from '@/services/ids';
import { selectUnitSystem } from '@/store/selectors';
import { useAppStore } from '@/store/useAppStore';

type SaveToJournalDialogProps = {
  measurements: { key: CalculatorMeasurementKey; value: number }[];
  onClose: () => void;
};

export function SaveToJournalDialog({ measurements, onClose }: SaveToJournalDialogProps) {
  const { getValues } = useFormContext<CalculatorFormValues>();
  const getPrefillDate = usePrefillDates();
  const unitSystem = useAppStore(selectUnitSystem);
  const { saveEntry, pendingMerge } = useEntrySave(onClose);
  const [entryId] = useState(createId);
  const [choices, setChoices] = useState<Partial<Record<CalculatorMeasurementKey, boolean>>>({});
  const { title, message, measuredOn } = strings.calculators.saveToJournal;

  function getEarlierDate(key: CalculatorMeasurementKey): IsoDate | undefined {
    const date = getValues(key).uneditedValue === null ? undefined : getPrefillDate(key);
    return date === getToday() ? undefined : date;
  }

  // A value pre-filled from an earlier day starts unticked, so it is not recorded as today's.
  const rows = measurements.map(({ key, value }) => {
    const earlierDate = getEarlierDate(key);
    return { key, value, earlierDate, isChecked: choices[key] ?? earlierDate === undefined };
  });
  const checkedRows = rows.filter(({ isChecked }) => isChecked);

  function saveCheckedRows() {
    const entry = createEmptyEntry(entryId, getToday());
    for (const { key, value } of checkedRows) entry[key] = value;
    saveEntry(entry);
  }

  // Both steps share one ConfirmDialog: iOS cannot present a modal while dismissing another.
  if (pendingMerge) return <ConfirmDialog {...getMergeDialogProps(pendingMerge)} />;
  return (
    <ConfirmDialog
      title={title}
      message={message}
      confirmLabel={strings.common.save}
      isConfirmDisabled={checkedRows.length === 0}
      onConfirm={saveCheckedRows}
      onCancel={onClose}
    >
      {rows.map(({ key, value, earlierDate, isChecked }) => (
        <SelectableRow
          key={key}
          role="checkbox"
          title={describeMeasurement(key, value, unitSystem)}
          subtitle={earlierDate && measuredOn(formatLongDate(earlierDate))}
          isChecked={isChecked}
          onPress={() => setChoices({ ...choices, [key]: !isChecked })}
        />
      ))}
    </ConfirmDialog>
  );
}
