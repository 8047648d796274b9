import { strings } from '@/constants/i18n';

import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../layout/ScrollContent';
import { ProgressBar } from './ProgressBar';

type SavingProgressProps = { title: string; fraction: number };

export function SavingProgress({ title, fraction }: SavingProgressProps) {
  return (
    <ScrollContent>
      <EmptyState icon="hourglass-outline" title={title} message={strings.data.saving.message}>
        <ProgressBar label={strings.data.saving.label} fraction={fraction} />
      </EmptyState>
    </ScrollContent>
  );
}
