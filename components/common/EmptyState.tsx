import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors, space } from '@/constants/theme';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message: string;
  headingLevel?: 1 | 2;
  /** The action, unless the screen pins it in a BottomBar. */
  children?: ReactNode;
};

const DIAL_SIZE = 128;
const COMPACT_DIAL_SIZE = 84;
const DIAL_RADIUS = DIAL_SIZE / 2;
const TICK_COUNT = 60;

// Tape ticks around a circle, with every fifth tick longer.
const TICKS_PATH = Array.from({ length: TICK_COUNT }, (_, index) => {
  const angle = (index / TICK_COUNT) * 2 * Math.PI;
  const formatPoint = (radius: number) =>
    `${DIAL_RADIUS + radius * Math.sin(angle)} ${DIAL_RADIUS - radius * Math.cos(angle)}`;
  return `M${formatPoint(DIAL_RADIUS - 1)} L${formatPoint(DIAL_RADIUS - (index % 5 ? 6 : 12))}`;
}).join(' ');

export function EmptyState({ icon, title, message, headingLevel = 2, children }: EmptyStateProps) {
  const { isCompact } = useLayoutMetrics();
  const size = isCompact ? COMPACT_DIAL_SIZE : DIAL_SIZE;
  return (
    <View style={styles.container}>
      <View aria-hidden style={[styles.dial, { width: size, height: size }]}>
        <Svg
          width={size}
          height={size}
          viewBox={`0 0 ${DIAL_SIZE} ${DIAL_SIZE}`}
          style={StyleSheet.absoluteFill}
        >
          <Path d={TICKS_PATH} stroke={colors.accent} strokeWidth={1.5} strokeLinecap="round" />
          <Circle cx="50%" cy="50%" r={DIAL_RADIUS - space.lg} fill={colors.accentSoft} />
        </Svg>
        <Icon name={icon} color={colors.accentLight} size={size / 3} />
      </View>
      <AppText variant="heading" headingLevel={headingLevel} isCentered style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSoft" isCentered style={styles.text}>
        {message}
      </AppText>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.md,
  },
  dial: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.xs,
  },
  text: { alignSelf: 'stretch' },
  actions: { alignSelf: 'stretch', gap: space.xs, marginTop: space.md },
});
