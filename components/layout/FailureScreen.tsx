import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { strings } from '@/constants/i18n';

import { ScreenFrame } from './ScreenFrame';
import { ScrollContent } from './ScrollContent';

type FailureScreenProps = { title: string; message: string; onRetry: () => void };

export function FailureScreen({ title, message, onRetry }: FailureScreenProps) {
  return (
    <ScreenFrame>
      <ScrollContent>
        <EmptyState icon="warning-outline" title={title} message={message} headingLevel={1}>
          <Button label={strings.common.retry} onPress={onRetry} />
        </EmptyState>
      </ScrollContent>
    </ScreenFrame>
  );
}
