import { strings } from '@/constants/i18n';
import type { LazyResource } from '@/hooks/createLazyResourceHook';

import { Button } from './Button';
import { LoadingState } from './LoadingState';
import { Notice } from './Notice';

type ResourceStatusProps = { resource: LazyResource<unknown>; loadingLabel?: string };

/** Renders nothing once `resource` has loaded. */
export function ResourceStatus({
  resource,
  loadingLabel = strings.common.loading,
}: ResourceStatusProps) {
  if (resource.value !== null) return null;
  if (!resource.hasFailed) return <LoadingState label={loadingLabel} />;
  return (
    <Notice tone="caution" message={strings.common.loadFailed}>
      <Button label={strings.common.retry} variant="secondary" onPress={resource.retry} />
    </Notice>
  );
}
