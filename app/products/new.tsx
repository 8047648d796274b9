import { useState } from 'react';

import { BasicFoodLoader } from '@/components/products/BasicFoodLoader';
import { ProductScreen } from '@/components/products/ProductScreen';
import { getBasicProductId } from '@/domain/food';
import { createBasicProduct, createOnlineTemplate } from '@/domain/productInput';
import { useOnlineLookup } from '@/hooks/useOnlineLookup';
import { useRouteParam } from '@/hooks/useRouteParam';
import { createId } from '@/services/ids';
import { useAppStore } from '@/store/useAppStore';

export default function NewProductRoute() {
  const usdaNumber = useRouteParam('usda');
  const barcode = useRouteParam('barcode');
  const name = useRouteParam('name');
  const products = useAppStore((state) => state.products);
  const lookup = useOnlineLookup();
  // The id is fixed when the form opens, so a double tap on Save writes one record.
  const [id] = useState(createId);

  if (usdaNumber) {
    return (
      <BasicFoodLoader usdaNumber={usdaNumber}>
        {(food) => (
          <ProductScreen
            template={
              products[getBasicProductId(usdaNumber)] ?? createBasicProduct(food, usdaNumber)
            }
          />
        )}
      </BasicFoodLoader>
    );
  }
  const onlineProduct = barcode ? lookup.getCachedProduct(barcode) : undefined;
  if (onlineProduct) return <ProductScreen template={createOnlineTemplate(onlineProduct, id)} />;
  return <ProductScreen template={{ id, source: 'manual', name, barcode }} />;
}
