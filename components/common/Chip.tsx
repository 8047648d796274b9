import { StyleSheet } from 'react-native';

import { colors, radii, space } from '@/constants/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  /** When set, the chip is a radio. Otherwise it is a button. */
  isSelected?: boolean;
  onPress: () => void;
};

export function Chip({ label, isSelected, onPress }: ChipProps) {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <AppText variant="captionBold" color={isSelected ? 'text' : 'textSoft'}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radii.pill,
    backgroundColor: colors.well,
  },
  selected: { backgroundColor: colors.accentDeep },
});
