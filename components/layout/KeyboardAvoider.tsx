import { useEffect } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
  type KeyboardAvoidingViewProps,
} from 'react-native';

/** Android is edge to edge and does not resize the window, so both platforms need padding. */
export function KeyboardAvoider({ style, ...viewProps }: KeyboardAvoidingViewProps) {
  // KeyboardAvoidingView does not see a keyboard that was open before it mounted.
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  return <KeyboardAvoidingView behavior="padding" style={[styles.fill, style]} {...viewProps} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
