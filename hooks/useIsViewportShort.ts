import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

// The header, a pinned result, the main action and one field need about this much.
const MIN_VIEWPORT_HEIGHT = 440;

function subscribeToKeyboard(listener: () => void) {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

function getKeyboardHeight(): number {
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

/** True while the keyboard leaves no room for both a pinned result and the main action. */
export function useIsViewportShort(): boolean {
  const { height } = useWindowDimensions();
  const keyboardHeight = useSyncExternalStore(subscribeToKeyboard, getKeyboardHeight);
  return keyboardHeight > 0 && height - keyboardHeight < MIN_VIEWPORT_HEIGHT;
}
