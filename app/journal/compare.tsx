import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { EntryComparison } from '@/components/journal/EntryComparison';
import { EntryPairSelector } from '@/components/journal/EntryPairSelector';
import { BottomBar } from '@/components/layout/BottomBar';
import { InnerScreen } from '@/components/layout/InnerScreen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { strings } from '@/constants/i18n';
import { getFirstAndLatest, type EntryPair } from '@/domain/entryComparison';
import { selectEntriesNewestFirst } from '@/store/selectors';
import { useAppStore } from '@/store/useAppStore';

export default function CompareRoute() {
  const entries = useAppStore(selectEntriesNewestFirst);
  const [chosenPair, setChosenPair] = useState<EntryPair | null>(null);
  const isChoiceStored =
    chosenPair && entries.includes(chosenPair.earlier) && entries.includes(chosenPair.later);
  const pair = isChoiceStored ? chosenPair : getFirstAndLatest(entries);
  const { compare, newEntry } = strings.journal;

  return (
    <InnerScreen title={compare.title} parentHref="/journal">
      <ScrollContent>
        {pair && <EntryPairSelector entries={entries} pair={pair} onChange={setChosenPair} />}
        {pair ? (
          <EntryComparison pair={pair} />
        ) : (
          <EmptyState icon="git-compare-outline" {...compare.empty} />
        )}
      </ScrollContent>
      {!pair && (
        <BottomBar>
          <Button label={newEntry} icon="add" onPress={() => router.navigate('/journal/new')} />
        </BottomBar>
      )}
    </InnerScreen>
  );
}
