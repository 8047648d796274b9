import type { OnlineProduct } from '@/domain/onlineProduct';
import { createOnlineTemplate, createProductWithoutReview } from '@/domain/productInput';
import { selectProductByBarcode } from '@/store/selectors';
import { useAppStore } from '@/store/useAppStore';

import type { FoodHandlers } from './foodHandlers';
import { FoodRow, type FoodRowStatus } from './FoodRow';

type OnlineProductRowProps = { product: OnlineProduct; handlers: FoodHandlers };

function getReviewStatus(product: OnlineProduct): FoodRowStatus | undefined {
  if (product.missingValues.length > 0) return 'incomplete';
  return createProductWithoutReview(createOnlineTemplate(product, product.barcode))
    ? undefined
    : 'review';
}

export function OnlineProductRow({ product, handlers }: OnlineProductRowProps) {
  const savedProduct = useAppStore((state) => selectProductByBarcode(state, product.barcode));
  if (savedProduct)
    return (
      <FoodRow
        food={savedProduct}
        status="saved"
        onPress={() => handlers.onPickSaved(savedProduct)}
      />
    );
  return (
    <FoodRow
      food={product}
      status={getReviewStatus(product)}
      onPress={() => handlers.onPickOnline(product)}
    />
  );
}
