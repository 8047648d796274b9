import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { CATEGORY_TONES } from '@/constants/categoryTones';
import { colors, radii, sizes, space, tones } from '@/constants/theme';

import type { Scale } from './bodyScales';
import { getMarkerFraction } from './scaleGeometry';

type ScaleTapeProps = { scale: Scale; height: number };

const VIEW_WIDTH = 300;
const VIEW_HEIGHT = 20;
const TICK_COUNT = 60;
const MARKER_WIDTH = 10;

const TICKS_PATH = Array.from(
  { length: TICK_COUNT - 1 },
  (_, index) => `M${((index + 1) * VIEW_WIDTH) / TICK_COUNT} 0 v${(index + 1) % 3 ? 5 : 9}`,
).join('');

/** The coloured bands and the marker of a scale, without labels. */
export function ScaleTape({ scale: { bands, range, value }, height }: ScaleTapeProps) {
  const bandWidth = VIEW_WIDTH / bands.length;
  return (
    <View aria-hidden style={styles.track}>
      <View style={styles.tape}>
        <Svg
          width="100%"
          height={height}
          viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
          preserveAspectRatio="none"
        >
          {bands.map(({ category }, index) => (
            <Rect
              key={category}
              x={index * bandWidth}
              width={bandWidth}
              height={VIEW_HEIGHT}
              fill={tones[CATEGORY_TONES[category]].foreground}
            />
          ))}
          <Path d={TICKS_PATH} stroke={colors.ground} strokeOpacity={0.55} />
        </Svg>
      </View>
      <View style={[styles.marker, { left: `${getMarkerFraction(value, bands, range) * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { paddingVertical: space.xs },
  tape: { borderRadius: sizes.bar, overflow: 'hidden' },
  marker: {
    position: 'absolute',
    top: space.hair,
    bottom: space.hair,
    width: MARKER_WIDTH,
    marginLeft: -MARKER_WIDTH / 2,
    borderRadius: radii.pill,
    borderWidth: sizes.focusBorder,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
});
