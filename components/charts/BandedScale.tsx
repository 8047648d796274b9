import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { CATEGORY_TONES, type BodyCategory } from '@/constants/categoryTones';
import { strings } from '@/constants/i18n';
import { colors, PINNED_MAX_FONT_SCALE, radii, sizes, space, tones } from '@/constants/theme';
import type { Bands } from '@/domain/bands';
import type { Range } from '@/domain/limits';

import { getMarkerFraction } from './scaleGeometry';

type BandedScaleProps = {
  title: string;
  bands: Bands<BodyCategory>;
  range: Range;
  value: number;
  category: BodyCategory;
};

const TAPE_HEIGHT = 20;
const VIEW_WIDTH = 300;
const TICK_COUNT = 60;
const MARKER_WIDTH = 10;

const TICKS_PATH = Array.from(
  { length: TICK_COUNT - 1 },
  (_, index) => `M${((index + 1) * VIEW_WIDTH) / TICK_COUNT} 0 v${(index + 1) % 3 ? 5 : 9}`,
).join('');

function describeBands(bands: Bands<BodyCategory>): string[] {
  const { categories, scale } = strings.calculators;
  return bands.map(({ category, from }, index) =>
    from === 0
      ? scale.bandUnder(categories[category], String(bands[index + 1]?.from))
      : scale.bandFrom(categories[category], String(from)),
  );
}

export const BandedScale = memo(function BandedScale({
  title,
  bands,
  range,
  value,
  category,
}: BandedScaleProps) {
  const { categories, scale } = strings.calculators;
  const bandWidth = VIEW_WIDTH / bands.length;
  const markerPercent = getMarkerFraction(value, bands, range) * 100;

  return (
    <View
      accessible
      role="img"
      aria-label={scale.description(title, String(value), describeBands(bands))}
    >
      <View style={[styles.labels, { paddingHorizontal: `${50 / bands.length}%` }]}>
        {bands.slice(1).map(({ from }) => (
          <AppText key={from} variant="micro" color="textFaint" isCentered style={styles.label}>
            {from}
          </AppText>
        ))}
      </View>
      <View style={styles.track}>
        <View style={styles.tape}>
          <Svg
            width="100%"
            height={TAPE_HEIGHT}
            viewBox={`0 0 ${VIEW_WIDTH} ${TAPE_HEIGHT}`}
            preserveAspectRatio="none"
          >
            {bands.map((band, index) => (
              <Rect
                key={band.category}
                x={index * bandWidth}
                width={bandWidth}
                height={TAPE_HEIGHT}
                fill={tones[CATEGORY_TONES[band.category]].foreground}
              />
            ))}
            <Path d={TICKS_PATH} stroke={colors.ground} strokeOpacity={0.55} />
          </Svg>
        </View>
        <View style={[styles.marker, { left: `${markerPercent}%` }]} />
      </View>
      <View style={styles.labels}>
        {bands.map((band) => (
          <AppText
            key={band.category}
            variant={band.category === category ? 'microBold' : 'micro'}
            color={band.category === category ? 'text' : 'textFaint'}
            numberOfLines={1}
            maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
            adjustsFontSizeToFit
            isCentered
            style={styles.label}
          >
            {categories[band.category]}
          </AppText>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  labels: { flexDirection: 'row' },
  // The negative margin lets a long label overhang its band slightly on a narrow screen.
  label: { flex: 1, marginHorizontal: -space.xxs },
  track: { paddingVertical: space.xs },
  tape: { borderRadius: sizes.bar, overflow: 'hidden' },
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: MARKER_WIDTH,
    marginLeft: -MARKER_WIDTH / 2,
    borderRadius: radii.pill,
    borderWidth: sizes.focusBorder,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
});
