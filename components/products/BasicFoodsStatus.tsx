import { Button } from '@/components/common/Button';
import { LoadingState } from '@/components/common/LoadingState';
import { Notice } from '@/components/common/Notice';
import { strings } from '@/constants/i18n';
import { useBasicFoods } from '@/hooks/useBasicFoods';

/** Renders nothing once the basic foods have loaded. */
export function BasicFoodsStatus() {
  const { value: catalog, hasFailed, retry } = useBasicFoods();
  if (catalog !== null) return null;
  if (!hasFailed) return <LoadingState label={strings.products.basicLoading} />;
  return (
    <Notice tone="caution" message={strings.products.basicFailed}>
      <Button label={strings.common.retry} variant="secondary" onPress={retry} />
    </Notice>
  );
}
