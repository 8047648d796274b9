import { useWindowDimensions, type ViewStyle } from 'react-native';

import { sizes, space } from '@/constants/theme';

function getGutter(windowWidth: number): number {
  if (windowWidth >= sizes.contentMaxWidth) return space.xl;
  return windowWidth > sizes.dialogMaxWidth ? space.lg : space.md;
}

export function useLayoutMetrics() {
  const { width, fontScale } = useWindowDimensions();
  const gutter = getGutter(width);
  const columnStyle: ViewStyle = {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentMaxWidth + 2 * gutter,
    paddingHorizontal: gutter,
  };
  // Large system text leaves as little room as a narrow screen does.
  const isCompact = width / fontScale < sizes.compactScreenWidth;
  const cardPadding = isCompact ? space.md : space.lg;
  const cardWidth = Math.min(width - 2 * gutter, sizes.contentMaxWidth);
  return {
    columnStyle,
    isCompact,
    /** The text has less room than on the narrowest phone, so columns must stack. */
    hasLargeText: width / fontScale < sizes.minScreenWidth,
    isWide: width >= sizes.contentMaxWidth,
    cardPadding,
    cardContentWidth: cardWidth - 2 * (cardPadding + sizes.border),
  };
}
