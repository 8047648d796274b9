import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Flex';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';

type ResultDetailProps = { label: string; children?: ReactNode };

export function ResultDetail({ label, children }: ResultDetailProps) {
  const { isCompact } = useLayoutMetrics();
  return (
    <Row gap={isCompact ? 'xxs' : 'xs'} isWrapping style={styles.row}>
      <AppText variant={isCompact ? 'micro' : 'caption'} color="textSoft" style={styles.label}>
        {label}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', justifyContent: 'flex-end' },
  label: { flexShrink: 1, textAlign: 'right' },
});
