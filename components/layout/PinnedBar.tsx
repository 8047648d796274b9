import { StyleSheet, View, type ViewProps } from 'react-native';

import { MaxFontScaleContext } from '@/components/common/AppText';
import { PINNED_MAX_FONT_SCALE, space } from '@/constants/theme';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';

/** A block outside the scrolling body, so it stays in view while the keyboard is open. */
export function PinnedBar({ style, ...viewProps }: ViewProps) {
  const { columnStyle } = useLayoutMetrics();
  return (
    <MaxFontScaleContext value={PINNED_MAX_FONT_SCALE}>
      <View style={[columnStyle, styles.bar, style]} {...viewProps} />
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({ bar: { gap: space.xs, paddingBottom: space.xs } });
