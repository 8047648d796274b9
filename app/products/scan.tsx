import { router } from 'expo-router';

import { InnerScreen } from '@/components/layout/InnerScreen';
import { createRouteHandlers } from '@/components/products/foodHandlers';
import { LazyBarcodeScanner } from '@/components/scanner/LazyBarcodeScanner';
import { strings } from '@/constants/i18n';

// Replacing this route releases the camera, and Back then returns to the list.
const handlers = createRouteHandlers((href) => router.replace(href));

export default function ScanRoute() {
  return (
    <InnerScreen title={strings.products.scanner.title} parentHref="/products">
      <LazyBarcodeScanner handlers={handlers} />
    </InnerScreen>
  );
}
