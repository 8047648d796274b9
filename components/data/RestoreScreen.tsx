import { strings } from '@/constants/i18n';
import type { Backup } from '@/domain/backup/backupFile';
import { useRestore } from '@/hooks/data/useRestore';

import { Button } from '../common/Button';
import { BottomBar } from '../layout/BottomBar';
import { FullScreenModal } from '../layout/FullScreenModal';
import { ScrollContent } from '../layout/ScrollContent';
import { RestoreConflicts } from './RestoreConflicts';
import { RestoreSummary } from './RestoreSummary';
import { SavingProgress } from './SavingProgress';

type RestoreScreenProps = { backup: Backup; onClose: () => void };

export function RestoreScreen({ backup, onClose }: RestoreScreenProps) {
  const { plan, winner, setWinner, savedFraction, confirmRestore } = useRestore(backup, onClose);
  const { restore } = strings.data;

  return (
    <FullScreenModal title={restore.title} onClose={onClose}>
      {savedFraction !== null ? (
        <SavingProgress title={restore.saving} fraction={savedFraction} />
      ) : (
        <>
          <ScrollContent tabIndex={0}>
            {plan.conflictCount > 0 && (
              <RestoreConflicts plan={plan} winner={winner} onChange={setWinner} />
            )}
            <RestoreSummary createdAt={backup.createdAt} plan={plan} />
          </ScrollContent>
          <BottomBar>
            {plan.writeCount > 0 ? (
              <Button label={restore.confirm} onPress={confirmRestore} />
            ) : (
              <Button label={strings.common.done} onPress={onClose} />
            )}
          </BottomBar>
        </>
      )}
    </FullScreenModal>
  );
}
