import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { strings } from '@/constants/i18n';
import type { FoodSourceFailure } from '@/services/foodSource';

type OfflineNoticeProps = {
  title: string;
  failure: FoodSourceFailure;
  onRetry: () => void;
  children?: ReactNode;
};

export function OfflineNotice({ title, failure, onRetry, children }: OfflineNoticeProps) {
  const message = failure === 'busy' ? strings.products.onlineSearch.busy : undefined;
  return (
    <Notice tone="caution" icon="cloud-offline-outline" title={title} message={message}>
      <Button label={strings.common.retry} variant="secondary" onPress={onRetry} />
      {children}
    </Notice>
  );
}
