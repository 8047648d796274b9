// The last handler belongs to the topmost form or modal.
let backHandlers: (() => void)[] = [];

function handleNavigate(event: NavigateEvent) {
  const handleBack = backHandlers.at(-1);
  const currentIndex = window.navigation.currentEntry?.index ?? 0;
  const isBack = event.navigationType === 'traverse' && event.destination.index < currentIndex;
  if (!handleBack || !isBack || !event.userInitiated || !event.cancelable) return;
  event.preventDefault();
  handleBack();
}

/** The router handles the browser's back button as a state reset, which skips usePreventRemove. */
export function interceptBrowserBack(onBack: () => void): () => void {
  // Older browsers have no Navigation API. Adding the same listener again has no effect.
  window.navigation?.addEventListener('navigate', handleNavigate);
  backHandlers = [...backHandlers, onBack];
  return () => {
    backHandlers = backHandlers.filter((handler) => handler !== onBack);
  };
}
