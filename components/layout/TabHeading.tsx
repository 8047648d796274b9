import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Flex';
import { sizes, space } from '@/constants/theme';

type TabHeadingProps = { title: string; subtitle?: string; action?: ReactNode };

export function TabHeading({ title, subtitle, action }: TabHeadingProps) {
  return (
    <Column style={styles.heading}>
      <Row gap="xs" isSpread isWrapping style={styles.titleRow}>
        <AppText variant="title" headingLevel={1}>
          {title}
        </AppText>
        {action}
      </Row>
      {subtitle !== undefined && <AppText color="textSoft">{subtitle}</AppText>}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: space.xxs },
  titleRow: { minHeight: sizes.touchTarget },
});
