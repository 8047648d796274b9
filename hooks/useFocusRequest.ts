import { useEffect, useRef } from 'react';
import { Platform, type TextInput } from 'react-native';

// A phone does not raise the keyboard until an opening or closing Modal has handed over focus.
const FOCUS_DELAY_MS = Platform.OS === 'web' ? 0 : 150;

/** Returns an input ref that is focused whenever `requestId` changes to a number. */
export function useFocusRequest(requestId: number | null) {
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    if (requestId === null) return undefined;
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [requestId]);
  return inputRef;
}
