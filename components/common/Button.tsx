import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { colors, gradients, radii, sizes, space, tones, type ColorName } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

/** A screen has at most one primary button. */
export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

type ButtonProps = TouchableProps & { label: string; icon?: IconName; variant?: ButtonVariant };

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'ground',
  secondary: 'text',
  danger: 'dangerLight',
  text: 'accentLight',
};

export function Button({
  label,
  icon,
  variant = 'primary',
  style,
  ...touchableProps
}: ButtonProps) {
  const color = LABEL_COLORS[variant];
  const isPrimary = variant === 'primary';
  return (
    <Touchable aria-label={label} style={[styles.pill, styles[variant], style]} {...touchableProps}>
      {isPrimary && (
        <LinearGradient colors={gradients.action} start={[0, 0]} end={[1, 0]} style={styles.fill} />
      )}
      {icon && <Icon name={icon} color={colors[color]} />}
      <AppText variant={isPrimary ? 'subheading' : 'label'} color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
  },
  fill: { position: 'absolute', inset: 0, borderRadius: radii.pill },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { minHeight: sizes.mainAction },
  secondary: { backgroundColor: colors.accentSoft },
  danger: { backgroundColor: tones.danger.background },
  text: { paddingHorizontal: space.sm },
});
