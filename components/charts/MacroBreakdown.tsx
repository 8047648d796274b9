import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Flex';
import { NutrientDot } from '@/components/products/NutrientDot';
import { strings } from '@/constants/i18n';
import { formatNumber, formatNutrient, UNKNOWN_VALUE } from '@/constants/i18n/format';
import { colors, nutrientColors, PINNED_MAX_FONT_SCALE } from '@/constants/theme';
import { calculateEnergyShares, MACROS, type Basis } from '@/domain/nutrients';

import { createRingArcs } from './ringGeometry';

type MacroBreakdownProps = {
  /** Null draws an empty ring. */
  amounts: Record<Basis, number> | null;
};

const RING_SIZE = 116;
const RING_WIDTH = 12;
const ARC_GAP = 3;
const RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: '50%', cy: '50%', r: RADIUS, fill: 'none', strokeWidth: RING_WIDTH };

/** A ring of energy shares around the kcal. The legend beside it is its text equivalent. */
export function MacroBreakdown({ amounts }: MacroBreakdownProps) {
  const shares = calculateEnergyShares(amounts ?? { protein: 0, carbs: 0, fat: 0 });
  const { kcalUnit, shortLabels, energyShare } = strings.nutrients;

  return (
    <Row gap="md">
      <View style={styles.ring}>
        <View aria-hidden style={styles.arcs}>
          <Svg width={RING_SIZE} height={RING_SIZE}>
            <Circle {...CIRCLE_PROPS} stroke={colors.well} />
            {createRingArcs(shares, CIRCUMFERENCE, ARC_GAP).map(({ macro, offset, length }) => (
              <Circle
                key={macro}
                {...CIRCLE_PROPS}
                stroke={nutrientColors[macro]}
                strokeDasharray={`${length} ${CIRCUMFERENCE - length}`}
                strokeDashoffset={CIRCUMFERENCE - offset}
              />
            ))}
          </Svg>
        </View>
        <AppText variant="heading" maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}>
          {amounts ? formatNumber(amounts.kcal, 0) : UNKNOWN_VALUE}
        </AppText>
        <AppText variant="caption" color="textFaint" maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}>
          {kcalUnit}
        </AppText>
      </View>
      <Column gap="xs" isFlexible>
        {MACROS.map((macro) => (
          <Row key={macro} gap="xs">
            <NutrientDot nutrient={macro} />
            <Column isFlexible>
              <Row gap="hair" isSpread isWrapping>
                <AppText variant="captionBold">{shortLabels[macro]}</AppText>
                <AppText variant="label">{formatNutrient(macro, amounts?.[macro] ?? null)}</AppText>
              </Row>
              <AppText variant="micro" color="textFaint">
                {energyShare(formatNumber(shares[macro] * 100, 0))}
              </AppText>
            </Column>
          </Row>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
