import { ResourceStatus } from '@/components/common/ResourceStatus';
import { createLazyResourceHook } from '@/hooks/createLazyResourceHook';

import type { BarcodeScannerProps } from './BarcodeScanner';

export const useScannerModule = createLazyResourceHook(() => import('./BarcodeScanner'));

export function LazyBarcodeScanner(props: BarcodeScannerProps) {
  const scannerModule = useScannerModule();
  if (scannerModule.value === null) return <ResourceStatus resource={scannerModule} />;
  return <scannerModule.value.BarcodeScanner {...props} />;
}
