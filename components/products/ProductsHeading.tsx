import { router } from 'expo-router';
import { memo } from 'react';

import { Button } from '@/components/common/Button';
import { TabHeading } from '@/components/layout/TabHeading';
import { strings } from '@/constants/i18n';

export const ProductsHeading = memo(function ProductsHeading() {
  const { title, scanner } = strings.products;
  const scanButton = (
    <Button
      label={scanner.title}
      icon="barcode-outline"
      variant="secondary"
      onPress={() => router.navigate('/products/scan')}
    />
  );
  return <TabHeading title={title} action={scanButton} />;
});
