import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';

import { Row } from './Flex';

type ChipRowProps = { label: string; children: ReactNode };

/** A radio group of chips inside a Card. It scrolls from edge to edge, or wraps on a wide screen. */
export function ChipRow({ label, children }: ChipRowProps) {
  const { cardPadding, isWide } = useLayoutMetrics();
  const chips = (
    <Row role="radiogroup" aria-label={label} gap="xs" isWrapping={isWide}>
      {children}
    </Row>
  );
  if (isWide) return chips;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.scroll, { marginHorizontal: -cardPadding }]}
      contentContainerStyle={{ paddingHorizontal: cardPadding }}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scroll: { flexGrow: 0 } });
