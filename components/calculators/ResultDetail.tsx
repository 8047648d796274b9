import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Flex';

type ResultDetailProps = { label: string; children?: ReactNode };

export function ResultDetail({ label, children }: ResultDetailProps) {
  return (
    <Row gap="xs" style={styles.row}>
      <AppText variant="caption" color="textSoft" style={styles.label}>
        {label}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%' },
  label: { flexShrink: 1, textAlign: 'right' },
});
