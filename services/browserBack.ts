/** On iOS and Android, usePreventRemove already covers every way of going back. */
export function interceptBrowserBack(_onBack: () => void): () => void {
  return () => {};
}
