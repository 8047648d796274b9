import { router, useIsFocused, useNavigation, type Href } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { useBrowserBack } from './useBrowserBack';
import { useGoBack } from './useGoBack';

export type ExitGuard = ReturnType<typeof useExitGuard>;

type Exit = { navigate: () => void; isApproved: boolean };

/** Asks before the back arrow, a back gesture or Android's back button discards unsaved work. */
export function useExitGuard(hasUnsavedChanges: boolean, parentHref: Href) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const goBack = useGoBack(parentHref);
  const [exit, setExit] = useState<Exit | null>(null);

  usePreventRemove(hasUnsavedChanges && !exit?.isApproved, ({ data }) => {
    setExit({ navigate: () => navigation.dispatch(data.action), isApproved: false });
  });

  const requestExit = () => setExit({ navigate: goBack, isApproved: !hasUnsavedChanges });
  useBrowserBack(hasUnsavedChanges && isFocused, requestExit);

  // Navigates only after the render that disables usePreventRemove.
  useEffect(() => {
    if (exit?.isApproved) exit.navigate();
  }, [exit]);

  return {
    isAsking: exit?.isApproved === false,
    hasExited: exit?.isApproved === true,
    requestExit,
    /** For use after a save or a deletion. */
    exitWithoutAsking: () => setExit({ navigate: goBack, isApproved: true }),
    replaceWithoutAsking: (href: Href) =>
      setExit({ navigate: () => router.replace(href), isApproved: true }),
    approveExit: () => setExit(exit && { ...exit, isApproved: true }),
    cancelExit: () => setExit(null),
  };
}
