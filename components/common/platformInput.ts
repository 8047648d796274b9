import type { GestureResponderEvent, TextInputProps } from 'react-native';

/** iOS and Android activate every focused control from a hardware keyboard. */
export function getSpaceKeyProps(_onPress: () => void): object {
  return {};
}

export function getSelectOnFocusProps(onFocus: () => void): TextInputProps {
  return { selectTextOnFocus: true, onFocus };
}

const DOUBLE_TAP_INTERVAL_MS = 300;

export function isSecondTap(_event: GestureResponderEvent, previousPressTime: number): boolean {
  return Math.abs(Date.now() - previousPressTime) < DOUBLE_TAP_INTERVAL_MS;
}
