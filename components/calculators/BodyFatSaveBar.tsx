import { estimateBodyFat, getBodyFatSites } from '@/domain/bodyFat';
import { useCalculatorValues } from '@/hooks/useCalculatorForm';

import { SaveToJournalBar } from './SaveToJournalBar';

/** Offers nothing to save while the calculator rejects the measurements. */
export function BodyFatSaveBar() {
  const values = useCalculatorValues();
  const isInvalid = estimateBodyFat(values).status === 'invalid';
  return (
    <SaveToJournalBar
      measurementKeys={isInvalid ? [] : ['weightKg', ...getBodyFatSites(values.sex)]}
    />
  );
}
