import { ResultMessage } from '@/components/common/ResultMessage';
import { strings } from '@/constants/i18n';
import type { BodyValues } from '@/domain/bodyValues';

type ResultPromptProps = { values: BodyValues; requiredKeys: readonly (keyof BodyValues)[] };

export function ResultPrompt({ values, requiredKeys }: ResultPromptProps) {
  const { inputNames, prompt } = strings.calculators;
  const missingNames = requiredKeys
    .filter((key) => values[key] === null)
    .map((key) => inputNames[key]);
  return <ResultMessage icon="create-outline" message={prompt(missingNames)} />;
}
