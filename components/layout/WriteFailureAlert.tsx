import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { strings } from '@/constants/i18n';
import { useWriteFeedback } from '@/hooks/useToast';
import { useAppStore } from '@/store/useAppStore';

import { PinnedBar } from './PinnedBar';

/** Shown on every screen until each failed write has been retried successfully. */
export function WriteFailureAlert() {
  const hasFailedWrites = useAppStore((state) => state.failedWrites.length > 0);
  const retryFailedWrites = useAppStore((state) => state.retryFailedWrites);
  const acknowledgeWrite = useWriteFeedback();
  if (!hasFailedWrites) return null;

  return (
    <PinnedBar>
      <Notice tone="danger" {...strings.storage.writeFailed}>
        <Button
          label={strings.common.retry}
          variant="secondary"
          onPress={() =>
            acknowledgeWrite(retryFailedWrites(), { message: strings.storage.retried })
          }
        />
      </Notice>
    </PinnedBar>
  );
}
