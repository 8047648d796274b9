import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';

import { useScrollProps } from './ScrollContent';

function RowSeparator() {
  return <View style={styles.separator} />;
}

/**
 * The props that a FlatList needs to act as the body of a screen.
 * A FlatList mounts every row when its render window ends outside a cell. So rows are spaced by a
 * separator rather than by `gap`, and the window reaches past a header that large text made tall.
 */
export function useListProps() {
  const { hasLargeText } = useLayoutMetrics();
  return {
    ...useScrollProps(),
    windowSize: hasLargeText ? 7 : 3,
    ItemSeparatorComponent: RowSeparator,
    ListHeaderComponentStyle: styles.header,
    ListFooterComponentStyle: styles.footer,
  };
}

const styles = StyleSheet.create({
  separator: { height: space.xs },
  header: { paddingBottom: space.xs },
  footer: { flexGrow: 1, gap: space.xs, paddingTop: space.xs },
});
