import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, space } from '@/constants/theme';

import { AppText } from './AppText';
import { Column } from './Flex';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type PickerButtonProps = {
  label: string;
  /** The current choice, or a prompt when `isEmpty`. */
  text: string;
  isEmpty?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
};

/** Shows a choice and opens the picker that changes it. */
export function PickerButton({ label, text, isEmpty, style, onPress }: PickerButtonProps) {
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      style={[styles.button, isEmpty && styles.empty, style]}
    >
      <Column isFlexible>
        <AppText variant="caption" color="textSoft">
          {label}
        </AppText>
        <AppText variant="label" color={isEmpty ? 'accentLight' : 'text'} numberOfLines={2}>
          {text}
        </AppText>
      </Column>
      <Icon name={isEmpty ? 'add' : 'chevron-down'} size={sizes.iconSmall} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    minHeight: sizes.row,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.sm,
    borderWidth: sizes.border,
    borderColor: colors.transparent,
    backgroundColor: colors.well,
  },
  empty: { borderColor: colors.accent, borderStyle: 'dashed' },
});
