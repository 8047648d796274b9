import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, space } from '@/constants/theme';

type ResultCardProps = { minHeight?: number; children: ReactNode };

/** The main result of a screen. It is pinned, so its height barely changes between states. */
export function ResultCard({ minHeight = sizes.resultCard, children }: ResultCardProps) {
  return (
    <View testID="result" role="status" aria-live="polite" style={[styles.card, { minHeight }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.lg,
    borderWidth: sizes.border,
    borderColor: colors.accentPill,
    backgroundColor: colors.bar,
  },
});
