import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Flex';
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

const SIDES = ['earlier', 'later'] as const;

export function EntryPairSelector({ entries, pair, onChange }: EntryPairSelectorProps) {
  const [pickerSide, setPickerSide] = useState<keyof EntryPair | null>(null);
  const text = strings.journal.compare;
  const keptEntry = pickerSide === 'earlier' ? pair.later : pair.earlier;
  const tapePair = getFirstAndLatest(entries.filter(hasTapeMeasurement));
  const isTapePairShown = tapePair?.earlier === pair.earlier && tapePair.later === pair.later;

  return (
    <Card>
      <Row gap="xs" align="stretch">
        {SIDES.map((side) => (
          <PickerButton
            key={side}
            label={text[side]}
            text={formatShortDate(pair[side].date)}
            style={styles.side}
            onPress={() => setPickerSide(side)}
          />
        ))}
      </Row>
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

const styles = StyleSheet.create({ side: { flex: 1 } });
