import { useMemo, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { colors } from '@/constants/theme';
import type { TrendPoint } from '@/domain/trend';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';

import { ChartAxes } from './ChartAxes';
import { CHART_HEIGHT, CHART_MARGIN, createTrendGeometry, findNearestPoint } from './trendGeometry';

type TrendChartProps = {
  points: readonly TrendPoint[];
  selectedPoint: TrendPoint;
  description: string;
  onSelectDay: (epochDay: number) => void;
};

const MAX_SPARSE_POINT_COUNT = 45;

export function TrendChart({ points, selectedPoint, description, onSelectDay }: TrendChartProps) {
  const { cardContentWidth } = useLayoutMetrics();
  const [width, setWidth] = useState(cardContentWidth);
  const geometry = useMemo(() => createTrendGeometry(points, width), [points, width]);
  const selectedX = geometry.dayScale(selectedPoint.epochDay);
  const isSparse = points.length <= MAX_SPARSE_POINT_COUNT;

  function selectTouchedDay({ nativeEvent }: GestureResponderEvent) {
    onSelectDay(findNearestPoint(points, geometry.dayScale.invert(nativeEvent.locationX)).epochDay);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={styles.chart}
      // A hidden tab reports a width of 0.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouchedDay}
      onResponderMove={selectTouchedDay}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        <Defs>
          <LinearGradient id="trendFill" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0.35} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <ChartAxes geometry={geometry} />
        <Path d={geometry.areaPath} fill="url(#trendFill)" />
        <Path
          d={geometry.dotsPath}
          stroke={colors.textSoft}
          strokeOpacity={isSparse ? 0.8 : 0.45}
          strokeWidth={isSparse ? 5 : 3}
          strokeLinecap="round"
        />
        <Path
          d={geometry.trendPath}
          fill="none"
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Line
          x1={selectedX}
          x2={selectedX}
          y1={CHART_MARGIN.top}
          y2={CHART_HEIGHT - CHART_MARGIN.bottom}
          stroke={colors.textFaint}
          strokeDasharray="2 4"
        />
        <Circle
          cx={selectedX}
          cy={geometry.valueScale(selectedPoint.value)}
          r={5.5}
          fill={colors.text}
          stroke={colors.accentDeep}
          strokeWidth={3}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // box-only makes locationX relative to the chart rather than to a touched shape.
  chart: { height: CHART_HEIGHT, overflow: 'hidden', pointerEvents: 'box-only' },
});
