import { useIsFocused } from 'expo-router';
import { defaultTabsSlotRender, TabSlot, type TabSlotProps } from 'expo-router/ui';
import { startTransition, useEffect, useState } from 'react';

import { TAB_NAMES } from '@/constants/tabs';

import { useAreResourcesPreloaded } from './useResourcePreload';

/** Mounts the hidden tabs one by one in interruptible renders, so that opening one only shows it. */
export function PreloadingTabSlot({ style }: Pick<TabSlotProps, 'style'>) {
  const [mountedTabCount, setMountedTabCount] = useState(0);
  const areResourcesPreloaded = useAreResourcesPreloaded();
  // Pauses under an inner screen, where it would compete with typing.
  const isFocused = useIsFocused();
  const shouldMountNext = areResourcesPreloaded && isFocused && mountedTabCount < TAB_NAMES.length;

  useEffect(() => {
    if (shouldMountNext) startTransition(() => setMountedTabCount(mountedTabCount + 1));
  }, [shouldMountNext, mountedTabCount]);

  return (
    <TabSlot
      style={style}
      renderFn={(descriptor, options) =>
        defaultTabsSlotRender(descriptor, {
          ...options,
          loaded: options.loaded || options.index < mountedTabCount,
        })
      }
    />
  );
}
