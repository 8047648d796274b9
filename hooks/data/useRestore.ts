import { useMemo, useState } from 'react';

import { strings } from '@/constants/i18n';
import type { Backup } from '@/domain/backup/backupFile';
import type { Winner } from '@/domain/backup/mergeRecords';
import { planRestore } from '@/domain/backup/restorePlan';
import { createId } from '@/services/ids';
import { useAppStore } from '@/store/useAppStore';

import { useWriteFeedback } from '../useToast';
import { getUserData } from './getUserData';
import { useRecordImport } from './useRecordImport';

export function useRestore(backup: Backup, onFinished: () => void) {
  // The whole store, so that the plan follows any change made in another browser tab.
  const storedData = useAppStore();
  const [winner, setWinner] = useState<Winner>('current');
  const { savedFraction, saveRecords } = useRecordImport();
  const acknowledgeWrite = useWriteFeedback();

  const plan = useMemo(
    () => planRestore(getUserData(storedData), backup, winner, createId),
    [storedData, backup, winner],
  );

  async function confirmRestore() {
    await acknowledgeWrite(saveRecords(plan.writes), { message: strings.data.restore.done });
    onFinished();
  }

  return { plan, winner, setWinner, savedFraction, confirmRestore };
}
