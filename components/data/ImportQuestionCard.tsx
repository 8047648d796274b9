import { strings } from '@/constants/i18n';
import { formatLongDate } from '@/constants/i18n/format';
import type { ImportAnswers, ImportQuestion } from '@/domain/journalCsv/types';
import { UNIT_SYSTEMS, UNITS } from '@/domain/units';

import { Card } from '../common/Card';
import { Column } from '../common/Flex';
import { SelectableRow } from '../common/SelectableRow';

type ImportQuestionCardProps = {
  question: ImportQuestion;
  answers: ImportAnswers;
  onAnswer: (answer: ImportAnswers) => void;
};

type AnswerOption = { answer: ImportAnswers; title: string; subtitle?: string };

const { questions, questionHint, dateOrders, units } = strings.data.import;

function listOptions(question: ImportQuestion): AnswerOption[] {
  if (question.kind === 'dateOrder') {
    return question.options.map(({ order, sampleDate }) => ({
      answer: { dateOrder: order },
      title: dateOrders[order],
      subtitle: sampleDate === null ? undefined : formatLongDate(sampleDate),
    }));
  }
  return UNIT_SYSTEMS.map((unitSystem) => {
    const unit = UNITS[unitSystem][question.kind];
    return { answer: { [question.kind]: unit }, title: units[unit] };
  });
}

export function ImportQuestionCard({ question, answers, onAnswer }: ImportQuestionCardProps) {
  const { kind, sample } = question;
  return (
    <Card title={questions[kind]} subtitle={questionHint(sample)}>
      <Column role="radiogroup" aria-label={questions[kind]} gap="xs">
        {listOptions(question).map((option) => (
          <SelectableRow
            key={option.title}
            role="radio"
            title={option.title}
            subtitle={option.subtitle}
            isChecked={option.answer[kind] === answers[kind]}
            onPress={() => onAnswer(option.answer)}
          />
        ))}
      </Column>
    </Card>
  );
}
