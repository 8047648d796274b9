import { ResultMessage } from '@/components/common/ResultMessage';
import { strings } from '@/constants/i18n';
import type { BodyValues } from '@/domain/bodyValues';
import { useFilledInputKeys } from '@/hooks/useCalculatorForm';

type ResultPromptProps = { values: BodyValues; requiredKeys: readonly (keyof BodyValues)[] };

export function ResultPrompt({ values, requiredKeys }: ResultPromptProps) {
  const filledKeys = useFilledInputKeys();
  const { inputNames, missingPrompt, invalidPrompt } = strings.calculators;
  const missingKeys = requiredKeys.filter((key) => values[key] === null);
  const formatPrompt = missingKeys.every((key) => filledKeys.includes(key))
    ? invalidPrompt
    : missingPrompt;
  return (
    <ResultMessage
      icon="create-outline"
      message={formatPrompt(missingKeys.map((key) => inputNames[key]))}
    />
  );
}
