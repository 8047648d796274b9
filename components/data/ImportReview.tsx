import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { strings } from '@/constants/i18n';
import type { ColumnRoles } from '@/domain/journalCsv/types';
import type { JournalEntry } from '@/domain/journalEntry';
import type { CsvFile } from '@/hooks/data/useCsvFile';
import { useImportReview } from '@/hooks/data/useImportReview';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column } from '../common/Flex';
import { BottomBar } from '../layout/BottomBar';
import { ScrollContent } from '../layout/ScrollContent';
import { ImportFileCard } from './ImportFileCard';
import { ImportPreviewCard } from './ImportPreviewCard';
import { ImportQuestionCard } from './ImportQuestionCard';
import { ProgressBar } from './ProgressBar';
import { SkippedLinesCard } from './SkippedLinesCard';

type ImportReviewProps = {
  file: CsvFile;
  roles: ColumnRoles;
  onChangeColumns: () => void;
  onChooseFile: () => void;
  onImport: (entries: JournalEntry[]) => void;
};

export function ImportReview({ onImport, ...fileProps }: ImportReviewProps) {
  const review = useImportReview(fileProps.file, fileProps.roles);
  const { questions, answers, addAnswer, readFraction, preview } = review;
  const { reading, answersNeeded, skipped, confirm } = strings.data.import;
  const entries = preview?.plan.writes ?? [];
  const skippedLines = preview?.skippedLines ?? [];
  const scrollRef = useRef<ScrollView>(null);

  // The preview appears below the questions, which can fill the screen.
  function scrollToPreview({ nativeEvent }: LayoutChangeEvent) {
    if (questions.length > 0) scrollRef.current?.scrollTo({ y: nativeEvent.layout.y });
  }

  return (
    <>
      <ScrollContent ref={scrollRef}>
        {questions.map((question) => (
          <ImportQuestionCard
            key={question.kind}
            question={question}
            answers={answers}
            onAnswer={addAnswer}
          />
        ))}
        {readFraction !== null && (
          <Card>
            <ProgressBar label={reading} fraction={readFraction} />
          </Card>
        )}
        {preview && (
          <Column onLayout={scrollToPreview}>
            <ImportPreviewCard preview={preview} />
          </Column>
        )}
        {skippedLines.length > 0 && <SkippedLinesCard lines={skippedLines} />}
        <ImportFileCard {...fileProps} />
      </ScrollContent>
      <BottomBar>
        {skippedLines.length > 0 && (
          <AppText variant="caption" color="caution" isCentered>
            {skipped.reminder(skippedLines.length)}
          </AppText>
        )}
        {readFraction === null && !preview && (
          <AppText variant="caption" color="textSoft" isCentered>
            {answersNeeded}
          </AppText>
        )}
        <Button
          label={confirm(entries.length)}
          disabled={entries.length === 0}
          onPress={() => onImport(entries)}
        />
      </BottomBar>
    </>
  );
}
