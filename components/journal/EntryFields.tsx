import type { Control } from 'react-hook-form';

import { TapeCard } from '@/components/calculators/TapeCard';
import { Card } from '@/components/common/Card';
import { Deferred } from '@/components/common/Deferred';
import { FormTextField } from '@/components/common/FormTextField';
import { MeasurementField } from '@/components/common/MeasurementField';
import { strings } from '@/constants/i18n';
import { getLengthError } from '@/constants/i18n/fieldMessages';
import { formatMeasurement } from '@/constants/i18n/format';
import { findLatestEntryWith, type JournalEntry } from '@/domain/journalEntry';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import { CIRCUMFERENCE_KEYS, type JournalMeasurementKey } from '@/domain/measurements';
import type { EntryFormValues } from '@/hooks/useEntryForm';
import { selectEntriesNewestFirst, selectMetricContext } from '@/store/selectors';
import { useAppStore } from '@/store/useAppStore';

import { EntryDateField } from './EntryDateField';

type EntryFieldsProps = {
  control: Control<EntryFormValues>;
  storedEntry: JournalEntry | undefined;
};

export function EntryFields({ control, storedEntry }: EntryFieldsProps) {
  const { sex, unitSystem } = useAppStore(selectMetricContext);
  const entries = useAppStore(selectEntriesNewestFirst);
  const { previousValue, note, notePlaceholder } = strings.journal.form;

  function getFieldProps(name: JournalMeasurementKey) {
    const latestValue = storedEntry ? null : findLatestEntryWith(name, entries)?.[name];
    const annotation = latestValue
      ? previousValue(formatMeasurement(name, latestValue, unitSystem))
      : undefined;
    return { control, name, annotation };
  }

  return (
    <>
      <Card>
        <EntryDateField control={control} storedDate={storedEntry?.date} />
        <MeasurementField {...getFieldProps('weightKg')} autoFocus={!storedEntry} />
      </Card>
      <Deferred>
        <TapeCard
          sex={sex}
          siteKeys={CIRCUMFERENCE_KEYS}
          renderField={(key, siteProps) => (
            <MeasurementField {...getFieldProps(key)} {...siteProps} />
          )}
        />
        <Card>
          <FormTextField
            control={control}
            name="note"
            label={note}
            placeholder={notePlaceholder}
            multiline
            getError={(text) => getLengthError(text, MAX_TEXT_LENGTH.note)}
          />
        </Card>
      </Deferred>
    </>
  );
}
