import type { TabTriggerSlotProps } from 'expo-router/ui';
import { Keyboard, Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { strings } from '@/constants/i18n';
import { TABS, type TabName } from '@/constants/tabs';
import { colors, opacities, PINNED_MAX_FONT_SCALE, radii, sizes, space } from '@/constants/theme';

type TabButtonProps = TabTriggerSlotProps & { tab: TabName };

export function TabButton({ tab, isFocused = false, ...triggerProps }: TabButtonProps) {
  const { icon } = TABS[tab];
  const label = strings.common.tabs[tab];
  const color = isFocused ? 'text' : 'textSoft';

  return (
    <Pressable
      {...triggerProps}
      role="tab"
      aria-label={label}
      aria-selected={isFocused}
      onPressIn={Keyboard.dismiss}
      style={({ pressed }) => [styles.tab, isFocused && styles.active, pressed && styles.pressed]}
    >
      <Icon name={isFocused ? icon : `${icon}-outline`} color={colors[color]} />
      <AppText
        variant="microBold"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // Widths follow the labels, so that the longest label is whole on a 320-point screen.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.mainAction,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.hair,
    paddingHorizontal: space.xxs,
    borderRadius: radii.md,
  },
  active: { backgroundColor: colors.accentPill },
  pressed: { opacity: opacities.pressed },
});
