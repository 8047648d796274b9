import { ResourceStatus } from '@/components/common/ResourceStatus';
import { strings } from '@/constants/i18n';
import { useBasicFoods } from '@/hooks/useBasicFoods';

export function BasicFoodsStatus() {
  return <ResourceStatus resource={useBasicFoods()} loadingLabel={strings.products.basicLoading} />;
}
