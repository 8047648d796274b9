import type { Ref } from 'react';
import { Platform, ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { space } from '@/constants/theme';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';

type ScrollContentProps = ScrollViewProps & { ref?: Ref<ScrollView> };

/** The props that a ScrollView or a list needs to act as the body of a screen. */
export function useScrollProps(gap = 0): ScrollViewProps {
  const { columnStyle } = useLayoutMetrics();
  return {
    style: styles.scroll,
    contentContainerStyle: [columnStyle, styles.content, { gap }],
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: Platform.select({ ios: 'interactive', android: 'on-drag' }),
    indicatorStyle: 'white',
  };
}

export function ScrollContent(props: ScrollContentProps) {
  return <ScrollView {...useScrollProps(space.sm)} {...props} />;
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { flexGrow: 1, paddingTop: space.xxs, paddingBottom: space.xl },
});
