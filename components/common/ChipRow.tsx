import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Row } from './Flex';

type ChipRowProps = {
  /** When set, the chips are a radio group with this accessible name. */
  radioGroupLabel?: string;
  children: ReactNode;
};

export function ChipRow({ radioGroupLabel, children }: ChipRowProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      <Row gap="xs" role={radioGroupLabel ? 'radiogroup' : undefined} aria-label={radioGroupLabel}>
        {children}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scroll: { flexGrow: 0 } });
