import type { ReactNode } from 'react';

import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';

import { Column, Row } from './Flex';

type FieldPairProps = { children: [ReactNode, ReactNode] };

/** Two fields side by side, or stacked where the screen is narrow or the text is large. */
export function FieldPair({ children: [firstField, secondField] }: FieldPairProps) {
  const { isCompact } = useLayoutMetrics();
  if (isCompact) {
    return (
      <Column gap="md">
        {firstField}
        {secondField}
      </Column>
    );
  }
  return (
    <Row align="start">
      <Column isFlexible>{firstField}</Column>
      <Column isFlexible>{secondField}</Column>
    </Row>
  );
}
