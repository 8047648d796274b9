import { useEffect, useEffectEvent } from 'react';

import { interceptBrowserBack } from '@/services/browserBack';

/** While `isEnabled`, the browser's back button calls `onBack` instead of navigating. */
export function useBrowserBack(isEnabled: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => (isEnabled ? interceptBrowserBack(handleBack) : undefined), [isEnabled]);
}
