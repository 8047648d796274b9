import { useId } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { opacities, sizes } from '@/constants/theme';

import { getSpaceKeyProps, isSecondTap } from './platformInput';

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
};

let previousPress = { controlId: '', time: 0 };

/** Rejects the second tap of a double tap when the first put another control under the finger. */
function acceptPress(controlId: string, event: GestureResponderEvent): boolean {
  if (controlId !== previousPress.controlId && isSecondTap(event, previousPress.time)) return false;
  previousPress = { controlId, time: Date.now() };
  return true;
}

/** The base of every control: a role, a 44-point target and a pressed state. */
export function Touchable({ role = 'button', style, onPress, ...pressableProps }: TouchableProps) {
  const controlId = useId();
  return (
    <Pressable
      role={role}
      onPress={(event) => {
        if (acceptPress(controlId, event)) onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...((role === 'radio' || role === 'checkbox') && getSpaceKeyProps(onPress))}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
