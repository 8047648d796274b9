import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { strings } from '@/constants/i18n';
import { getMeasurementSite } from '@/constants/i18n/fieldMessages';
import { colors } from '@/constants/theme';
import type { CircumferenceKey } from '@/domain/measurements';
import type { Sex } from '@/domain/profile';

import { FIGURE_HEIGHT, FIGURE_SHAPES, FIGURE_WIDTH, type TapeSite } from './figureShapes';

type TapeFigureProps = {
  sex: Sex;
  siteKeys: readonly CircumferenceKey[];
  activeKey: CircumferenceKey | null;
  width: number;
};

const VIEW_BOX = `${-FIGURE_WIDTH / 2} 0 ${FIGURE_WIDTH} ${FIGURE_HEIGHT}`;

function createTapePath({ x, y, radius }: TapeSite): string {
  return `M${x - radius} ${y} Q${x} ${y + radius / 5} ${x + radius} ${y}`;
}

export const TapeFigure = memo(function TapeFigure({
  sex,
  siteKeys,
  activeKey,
  width,
}: TapeFigureProps) {
  const { headPath, halfBodyPath, navelY, sites } = FIGURE_SHAPES[sex];
  const { figure, figureWithSite, labels } = strings.measurements;
  const description = activeKey
    ? figureWithSite(labels[activeKey], getMeasurementSite(activeKey, sex))
    : figure;

  return (
    <View accessible role="img" aria-label={description}>
      <Svg width={width} height={(width * FIGURE_HEIGHT) / FIGURE_WIDTH} viewBox={VIEW_BOX}>
        <G fill={colors.figure}>
          <Path d={headPath} />
          <Path d={halfBodyPath} />
          <Path d={halfBodyPath} transform="scale(-1 1)" />
        </G>
        <G fill="none" stroke={colors.accentLight} strokeWidth={1.5} strokeDasharray="3 2">
          {siteKeys.map((key) => (
            <Path key={key} d={createTapePath(sites[key])} />
          ))}
        </G>
        <Circle cy={navelY} r={1.4} fill={colors.card} />
        {activeKey && (
          <G fill="none">
            <Path
              d={createTapePath(sites[activeKey])}
              stroke={colors.accentPill}
              strokeWidth={15}
              strokeLinecap="round"
            />
            <Path
              d={createTapePath(sites[activeKey])}
              stroke={colors.text}
              strokeWidth={6}
              strokeLinecap="square"
            />
            <Path
              d={createTapePath(sites[activeKey])}
              transform="translate(0 -1.5)"
              stroke={colors.accentDeep}
              strokeWidth={3}
              strokeDasharray="1 2.5"
            />
          </G>
        )}
      </Svg>
    </View>
  );
});
