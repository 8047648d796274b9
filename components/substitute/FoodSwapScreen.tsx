import { Notice } from '@/components/common/Notice';
import { strings } from '@/constants/i18n';
import { createSelection, type BasicFood, type Product } from '@/domain/food';
import { useSwapForm } from '@/hooks/useSwapForm';

import { SubstituteScreen } from './SubstituteScreen';

type FoodSwapScreenProps = {
  initialOriginal: Product | BasicFood | undefined;
  /** The link named a product that is not stored. */
  isLinkedProductMissing?: boolean;
};

export function FoodSwapScreen({ initialOriginal, isLinkedProductMissing }: FoodSwapScreenProps) {
  const form = useSwapForm(initialOriginal ? createSelection(initialOriginal) : null);
  const isNoticeVisible =
    isLinkedProductMissing && form.original === null && !form.hasDeletedProduct;
  return (
    <SubstituteScreen form={form} parentHref="/products">
      {isNoticeVisible && <Notice tone="caution" message={strings.substitute.productDeleted} />}
    </SubstituteScreen>
  );
}
