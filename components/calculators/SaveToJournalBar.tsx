import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { BottomBar } from '@/components/layout/BottomBar';
import { strings } from '@/constants/i18n';
import type { CalculatorMeasurementKey } from '@/domain/bodyValues';
import { useCalculatorValues } from '@/hooks/useCalculatorForm';
import { useIsViewportShort } from '@/hooks/useIsViewportShort';

import { SaveToJournalDialog } from './SaveToJournalDialog';

type SaveToJournalBarProps = { measurementKeys: readonly CalculatorMeasurementKey[] };

export function SaveToJournalBar({ measurementKeys }: SaveToJournalBarProps) {
  const values = useCalculatorValues();
  const isViewportShort = useIsViewportShort();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const measurements = measurementKeys.flatMap((key) => {
    const value = values[key];
    return value === null ? [] : { key, value };
  });

  if (isViewportShort) return null;
  return (
    <>
      <BottomBar>
        <Button
          label={strings.calculators.saveToJournal.action}
          icon="book-outline"
          disabled={measurements.length === 0}
          onPress={() => setIsDialogOpen(true)}
        />
      </BottomBar>
      {isDialogOpen && (
        <SaveToJournalDialog measurements={measurements} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
