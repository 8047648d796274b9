import { useId } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, PINNED_MAX_FONT_SCALE, radii, space } from '@/constants/theme';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export type ChoiceProps<Option extends string | number> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option[];
  optionLabels: Record<Option, string>;
  optionSubtitles?: Record<Option, string>;
  value: Option | null;
  onChange: (option: Option) => void;
};

export function SegmentedControl<Option extends string | number>({
  label,
  options,
  optionLabels,
  optionSubtitles,
  value,
  onChange,
}: ChoiceProps<Option>) {
  const groupId = useId();
  const { isCompact } = useLayoutMetrics();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-label={optionLabels[option]}
          aria-describedby={optionSubtitles && `${groupId}-${option}`}
          accessibilityHint={optionSubtitles?.[option]}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[
            styles.segment,
            options.length === 2 && styles.half,
            value === null && styles.unchosen,
            option === value && styles.selected,
          ]}
        >
          <AppText
            variant={isCompact && options.length > 3 ? 'microBold' : 'captionBold'}
            color={option === value ? 'text' : 'textSoft'}
            maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
            isCentered
          >
            {optionLabels[option]}
          </AppText>
          {optionSubtitles && (
            <AppText
              id={`${groupId}-${option}`}
              variant="micro"
              color={option === value ? 'text' : 'textFaint'}
              maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
              isCentered
            >
              {optionSubtitles[option]}
            </AppText>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    gap: space.hair,
    padding: space.xxs,
    borderRadius: radii.xl,
    backgroundColor: colors.well,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xxs,
    borderRadius: radii.lg,
  },
  half: { flexBasis: 0 },
  unchosen: { backgroundColor: colors.track },
  selected: { backgroundColor: colors.accentDeep },
});
