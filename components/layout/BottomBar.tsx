import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, space } from '@/constants/theme';
import { useToast } from '@/hooks/useToast';

import { PinnedBar } from './PinnedBar';

type BottomBarProps = { children: ReactNode };

/** Holds the main action of a screen. */
export function BottomBar({ children }: BottomBarProps) {
  const { addBottomOffset } = useToast();
  const [height, setHeight] = useState(sizes.mainAction + 2 * space.sm);
  useFocusEffect(useCallback(() => addBottomOffset(height), [addBottomOffset, height]));

  return (
    <View
      style={styles.bar}
      // A screen that is covered by another reports a height of 0.
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
    >
      <PinnedBar style={styles.content}>{children}</PinnedBar>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: sizes.border, borderTopColor: colors.border },
  content: { paddingTop: space.sm, paddingBottom: space.sm },
});
