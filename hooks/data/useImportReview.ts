import { useEffect, useMemo, useState } from 'react';

import type { MergePlan } from '@/domain/backup/mergeRecords';
import { getToday } from '@/domain/dates';
import { planImport } from '@/domain/journalCsv/importPlan';
import { readDays, type ReadDaysResult } from '@/domain/journalCsv/readDays';
import type {
  ColumnRoles,
  ImportAnswers,
  ImportedDay,
  ImportQuestion,
  SkippedLine,
} from '@/domain/journalCsv/types';
import type { JournalEntry } from '@/domain/journalEntry';
import { createId } from '@/services/ids';
import { useAppStore } from '@/store/useAppStore';

import type { CsvFile } from './useCsvFile';

export type ImportPreview = {
  days: ImportedDay[];
  skippedLines: SkippedLine[];
  plan: MergePlan<JournalEntry>;
};

type ReadState = ReadDaysResult | { status: 'reading'; fraction: number };

const INITIAL_READ_STATE: ReadState = { status: 'reading', fraction: 0 };

/** Reads `file` again whenever an answer changes. Writes nothing. */
export function useImportReview({ table }: CsvFile, roles: ColumnRoles) {
  const entries = useAppStore((state) => state.entries);
  const [readState, setReadState] = useState<ReadState>(INITIAL_READ_STATE);
  const [questions, setQuestions] = useState<ImportQuestion[]>([]);
  const [answers, setAnswers] = useState<ImportAnswers>({});

  useEffect(() => {
    let isStale = false;
    function reportProgress(fraction: number) {
      if (!isStale) setReadState({ status: 'reading', fraction });
    }
    async function readFile() {
      const result = await readDays(table, {
        roles,
        answers,
        today: getToday(),
        onProgress: reportProgress,
      });
      if (isStale) return;
      setReadState(result);
      // The first read lists every question. They stay visible so that answers can be changed.
      const isFirstRead = Object.keys(answers).length === 0;
      if (isFirstRead && result.status === 'needsAnswers') setQuestions(result.questions);
    }
    void readFile();
    return () => {
      isStale = true;
    };
  }, [table, roles, answers]);

  const preview = useMemo((): ImportPreview | null => {
    if (readState.status !== 'complete') return null;
    const plan = planImport(Object.values(entries), readState.days, createId);
    return { ...readState, plan };
  }, [entries, readState]);

  function addAnswer(answer: ImportAnswers) {
    setReadState(INITIAL_READ_STATE);
    setAnswers((current) => ({ ...current, ...answer }));
  }

  const readFraction = readState.status === 'reading' ? readState.fraction : null;
  return { questions, answers, addAnswer, readFraction, preview };
}
