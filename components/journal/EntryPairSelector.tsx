import { useState } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FieldPair } from '@/components/common/FieldPair';
import { PickerButton } from '@/components/common/PickerButton';
import { strings } from '@/constants/i18n';
import { formatShortDate } from '@/constants/i18n/format';
import { toEpochDay } from '@/domain/dates';
import { createEntryPair, getFirstAndLatest, type EntryPair } from '@/domain/entryComparison';
import { hasTapeMeasurement, type JournalEntry } from '@/domain/journalEntry';

import { EntryPicker } from './EntryPicker';

type EntryPairSelectorProps = {
  entries: JournalEntry[];
  pair: EntryPair;
  onChange: (pair: EntryPair) => void;
};

export function EntryPairSelector({ entries, pair, onChange }: EntryPairSelectorProps) {
  const [pickerSide, setPickerSide] = useState<keyof EntryPair | null>(null);
  const text = strings.journal.compare;
  const keptEntry = pickerSide === 'earlier' ? pair.later : pair.earlier;
  const tapePair = getFirstAndLatest(entries.filter(hasTapeMeasurement));
  const isTapePairShown = tapePair?.earlier === pair.earlier && tapePair.later === pair.later;

  function renderPickerButton(side: keyof EntryPair) {
    return (
      <PickerButton
        label={text[side]}
        text={formatShortDate(pair[side].date)}
        onPress={() => setPickerSide(side)}
      />
    );
  }

  return (
    <Card>
      <FieldPair>
        {renderPickerButton('earlier')}
        {renderPickerButton('later')}
      </FieldPair>
      <AppText variant="captionBold" color="textSoft" isCentered>
        {text.dayCount(toEpochDay(pair.later.date) - toEpochDay(pair.earlier.date))}
      </AppText>
      {tapePair && !isTapePairShown && (
        <Button
          label={text.selectTapeEntries}
          variant="secondary"
          onPress={() => onChange(tapePair)}
        />
      )}
      {pickerSide && (
        <EntryPicker
          entries={entries.filter((entry) => entry !== keptEntry)}
          selectedId={pair[pickerSide].id}
          onPick={(entry) => {
            setPickerSide(null);
            onChange(createEntryPair(entry, keptEntry));
          }}
          onClose={() => setPickerSide(null)}
        />
      )}
    </Card>
  );
}
