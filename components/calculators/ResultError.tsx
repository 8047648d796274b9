import { ResultMessage } from '@/components/common/ResultMessage';
import { strings } from '@/constants/i18n';

type ResultErrorProps = { hint: string };

export function ResultError({ hint }: ResultErrorProps) {
  return (
    <ResultMessage
      icon="alert-circle-outline"
      tone="caution"
      title={strings.calculators.errorTitle}
      message={hint}
    />
  );
}
