import { router, useNavigation, type Href } from 'expo-router';

/** `parentHref` is used when the screen was opened by a link and has no history. */
export function useGoBack(parentHref: Href): () => void {
  const navigation = useNavigation();
  return () => {
    // The second press of a double tap arrives after the screen has lost focus.
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace(parentHref);
  };
}
