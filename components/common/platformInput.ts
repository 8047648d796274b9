import type { TextInputProps } from 'react-native';

/** iOS and Android activate every focused control from a hardware keyboard. */
export function getSpaceKeyProps(_onPress: () => void): object {
  return {};
}

export function getSelectOnFocusProps(onFocus: () => void): TextInputProps {
  return { selectTextOnFocus: true, onFocus };
}
