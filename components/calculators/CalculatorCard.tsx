import { router, type Href } from 'expo-router';
import { StyleSheet } from 'react-native';

import type { Scale } from '@/components/charts/bodyScales';
import { ScaleTape } from '@/components/charts/ScaleTape';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { cardSurfaceStyle } from '@/components/common/Card';
import { Column, Row } from '@/components/common/Flex';
import { Icon, type IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Quantity } from '@/components/common/Quantity';
import { TapeTicks } from '@/components/common/TapeTicks';
import { Touchable } from '@/components/common/Touchable';
import { colors, radii, sizes, space } from '@/constants/theme';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';

import { CategoryBadge } from './CategoryBadge';

type CalculatorCardProps = {
  href: Href;
  icon: IconName;
  title: string;
  description: string;
  /** Null when the stored data gives no result. */
  reading: { value: string; unit?: string; label?: string; scale?: Scale | null } | null;
};

export function CalculatorCard({ href, icon, title, description, reading }: CalculatorCardProps) {
  const { hasLargeText } = useLayoutMetrics();
  return (
    <Touchable onPress={() => router.navigate(href)} style={[cardSurfaceStyle, styles.card]}>
      <Row isWrapping={hasLargeText} style={styles.content}>
        <IconTile icon={icon} />
        <Column isFlexible>
          <AppText variant="subheading">{title}</AppText>
          <AppText variant="caption" color="textFaint">
            {description}
          </AppText>
        </Column>
        {reading ? (
          <Column gap="hair" style={hasLargeText ? styles.stackedReading : styles.reading}>
            <Quantity variant="title" value={reading.value} unit={reading.unit} />
            {reading.scale && <CategoryBadge category={reading.scale.category} />}
            {reading.label !== undefined && <Badge label={reading.label} tone="accent" />}
          </Column>
        ) : (
          <Icon name="chevron-forward" color={colors.textFaint} />
        )}
      </Row>
      {reading?.scale ? (
        <Column style={styles.scale}>
          <ScaleTape scale={reading.scale} height={space.xs} />
        </Column>
      ) : (
        <TapeTicks />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.lg, overflow: 'hidden' },
  content: {
    minHeight: sizes.hubCard,
    paddingHorizontal: space.md,
    paddingTop: space.md,
    paddingBottom: space.xxs,
  },
  scale: { paddingHorizontal: space.md, paddingBottom: space.xs },
  reading: { alignItems: 'flex-end', maxWidth: '50%' },
  stackedReading: { alignItems: 'flex-start', width: '100%', paddingBottom: space.xs },
});
