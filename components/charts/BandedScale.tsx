import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { strings } from '@/constants/i18n';
import { PINNED_MAX_FONT_SCALE, space } from '@/constants/theme';

import type { Scale } from './bodyScales';
import { ScaleTape } from './ScaleTape';

type BandedScaleProps = { title: string; scale: Scale };

function describeBands(bands: Scale['bands']): string[] {
  const { categories, scale } = strings.calculators;
  return bands.map(({ category, from }, index) =>
    from === 0
      ? scale.bandUnder(categories[category], String(bands[index + 1]?.from))
      : scale.bandFrom(categories[category], String(from)),
  );
}

export function BandedScale({ title, scale }: BandedScaleProps) {
  const { bands, value, category } = scale;
  const { categories } = strings.calculators;

  return (
    <View
      accessible
      role="img"
      aria-label={strings.calculators.scale.description(title, String(value), describeBands(bands))}
    >
      <View style={[styles.labels, { paddingHorizontal: `${50 / bands.length}%` }]}>
        {bands.slice(1).map(({ from }) => (
          <AppText key={from} variant="micro" color="textFaint" isCentered style={styles.label}>
            {from}
          </AppText>
        ))}
      </View>
      <ScaleTape scale={scale} height={space.lg} />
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
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row' },
  // The negative margin lets a long label overhang its band slightly on a narrow screen.
  label: { flex: 1, marginHorizontal: -space.xxs },
});
