/** The router handles the browser's back button as a state reset, which skips usePreventRemove. */
export function interceptBrowserBack(onBack: () => void): () => void {
  function handleNavigate(event: NavigateEvent) {
    const currentIndex = window.navigation.currentEntry?.index ?? 0;
    const isBack = event.navigationType === 'traverse' && event.destination.index < currentIndex;
    if (!isBack || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    onBack();
  }

  // Older browsers have no Navigation API.
  window.navigation?.addEventListener('navigate', handleNavigate);
  return () => window.navigation?.removeEventListener('navigate', handleNavigate);
}
