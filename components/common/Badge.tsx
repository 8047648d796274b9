import { StyleSheet, View } from 'react-native';

import { radii, space, tones, type Tone } from '@/constants/theme';

import { AppText } from './AppText';

type BadgeProps = { label: string; tone: Tone };

export function Badge({ label, tone }: BadgeProps) {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <AppText variant="captionBold" style={{ color: foreground }}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radii.sm,
  },
});
