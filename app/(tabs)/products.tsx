import { router } from 'expo-router';

import { ButtonPair } from '@/components/common/ButtonPair';
import { BottomBar } from '@/components/layout/BottomBar';
import { ProductBrowser } from '@/components/products/ProductBrowser';
import { strings } from '@/constants/i18n';
import { useIsViewportShort } from '@/hooks/useIsViewportShort';

export default function ProductsRoute() {
  const isViewportShort = useIsViewportShort();
  return (
    <>
      <ProductBrowser />
      {!isViewportShort && (
        <BottomBar>
          <ButtonPair
            secondary={{
              label: strings.products.addManually,
              onPress: () => router.navigate('/products/new'),
            }}
            primary={{
              label: strings.substitute.title,
              onPress: () => router.navigate('/substitute'),
            }}
          />
        </BottomBar>
      )}
    </>
  );
}
