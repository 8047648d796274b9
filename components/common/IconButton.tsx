import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonProps = TouchableProps & { icon: IconName; label: string; isFilled?: boolean };

export function IconButton({ icon, label, isFilled, style, ...touchableProps }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isFilled && styles.filled, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={isFilled ? colors.text : colors.textFaint} size={sizes.icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  filled: { backgroundColor: colors.accentSoft },
});
