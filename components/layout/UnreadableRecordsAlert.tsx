import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { strings } from '@/constants/i18n';
import { useAppStore } from '@/store/useAppStore';

import { PinnedBar } from './PinnedBar';

export function UnreadableRecordsAlert() {
  const recordCount = useAppStore((state) => state.unreadableRecords.length);
  const [isDismissed, setIsDismissed] = useState(false);
  if (recordCount === 0 || isDismissed) return null;

  const { title, message } = strings.storage.unreadable;
  return (
    <PinnedBar>
      <Notice tone="caution" title={title(recordCount)} message={message}>
        <Button
          label={strings.common.dismiss}
          variant="secondary"
          onPress={() => setIsDismissed(true)}
        />
      </Notice>
    </PinnedBar>
  );
}
