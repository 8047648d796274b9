import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, space } from '@/constants/theme';

import { AppText } from './AppText';
import { Column } from './Flex';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type SelectableRowProps = {
  role: 'radio' | 'checkbox';
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  isChecked: boolean;
  onPress: () => void;
};

const ICONS = {
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

export function SelectableRow({
  role,
  title,
  subtitle,
  trailing,
  isChecked,
  onPress,
}: SelectableRowProps) {
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.row, isChecked && styles.checked]}
    >
      <Icon
        name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
        color={isChecked ? colors.accentLight : colors.textFaint}
      />
      <Column isFlexible>
        <AppText variant="label">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSoft">
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radii.sm,
    borderWidth: sizes.border,
    borderColor: colors.transparent,
    backgroundColor: colors.well,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
});
