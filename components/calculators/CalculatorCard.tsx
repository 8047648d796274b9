import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { cardSurfaceStyle } from '@/components/common/Card';
import { Column, Row } from '@/components/common/Flex';
import { Icon, type IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Quantity } from '@/components/common/Quantity';
import { TapeTicks } from '@/components/common/TapeTicks';
import { Touchable } from '@/components/common/Touchable';
import { colors, radii, sizes, space } from '@/constants/theme';

type CalculatorCardProps = {
  href: Href;
  icon: IconName;
  title: string;
  description: string;
  /** Null when the stored data gives no result. */
  reading: { value: string; unit?: string; badge: ReactNode } | null;
};

export function CalculatorCard({ href, icon, title, description, reading }: CalculatorCardProps) {
  return (
    <Touchable onPress={() => router.navigate(href)} style={[cardSurfaceStyle, styles.card]}>
      <Row style={styles.content}>
        <IconTile icon={icon} />
        <Column isFlexible>
          <AppText variant="subheading">{title}</AppText>
          <AppText variant="caption" color="textFaint">
            {description}
          </AppText>
        </Column>
        {reading ? (
          <Column gap="hair" style={styles.reading}>
            <Quantity variant="title" value={reading.value} unit={reading.unit} />
            {reading.badge}
          </Column>
        ) : (
          <Icon name="chevron-forward" color={colors.textFaint} />
        )}
      </Row>
      <TapeTicks />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.lg, overflow: 'hidden' },
  content: {
    minHeight: sizes.hubCard,
    paddingHorizontal: space.md,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  reading: { alignItems: 'flex-end', maxWidth: '50%' },
});
