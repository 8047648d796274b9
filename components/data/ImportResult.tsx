import { router } from 'expo-router';

import { strings } from '@/constants/i18n';
import { TABS } from '@/constants/tabs';
import { useAppStore } from '@/store/useAppStore';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { BottomBar } from '../layout/BottomBar';
import { ScrollContent } from '../layout/ScrollContent';

type ImportResultProps = { entryCount: number };

export function ImportResult({ entryCount }: ImportResultProps) {
  // Read from the store, so that a successful Retry turns the failure into the success message.
  const hasFailedWrites = useAppStore((state) => state.failedWrites.length > 0);
  const text = strings.data.import;

  return (
    <>
      <ScrollContent tabIndex={0}>
        {hasFailedWrites ? (
          <EmptyState
            icon="alert-outline"
            title={text.notSavedTitle}
            message={text.notSavedMessage}
          />
        ) : (
          <EmptyState
            icon="checkmark-outline"
            title={text.doneTitle}
            message={text.doneMessage(entryCount)}
          />
        )}
      </ScrollContent>
      <BottomBar>
        <Button label={text.openJournal} onPress={() => router.dismissTo(TABS.journal.href)} />
      </BottomBar>
    </>
  );
}
