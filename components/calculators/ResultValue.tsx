import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Flex';
import { Quantity } from '@/components/common/Quantity';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';

type ResultValueProps = {
  label: string;
  value: string;
  unit?: string;
  /** Shown beside the number. */
  children: ReactNode;
};

export function ResultValue({ label, value, unit, children }: ResultValueProps) {
  const { isCompact } = useLayoutMetrics();
  useAnnouncement(`${label} ${value} ${unit ?? ''}`);
  return (
    <Row gap="xs">
      <Column>
        <AppText variant="caption" color="textSoft">
          {label}
        </AppText>
        <Quantity variant={isCompact ? 'display' : 'hero'} value={value} unit={unit} />
      </Column>
      <Column gap="xxs" isFlexible style={styles.details}>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ details: { alignItems: 'flex-end' } });
