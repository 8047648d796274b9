import { useWindowDimensions } from 'react-native';

import { useKeyboardHeight } from './useKeyboardHeight';

// The header, a pinned result, the main action and one field need about this much.
const MIN_VIEWPORT_HEIGHT = 440;

/** True while the keyboard leaves no room for both a pinned result and the main action. */
export function useIsViewportShort(): boolean {
  const { height } = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();
  return keyboardHeight > 0 && height - keyboardHeight < MIN_VIEWPORT_HEIGHT;
}
