/** iOS and Android activate every focused control from a hardware keyboard. */
export function getSpaceKeyProps(_onPress: () => void): object {
  return {};
}
