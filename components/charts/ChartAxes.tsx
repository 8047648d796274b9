import { Fragment } from 'react';
import { Line, Text } from 'react-native-svg';

import { formatDayAndMonth, formatMonthAndYear } from '@/constants/i18n/format';
import { colors, space, textStyles } from '@/constants/theme';
import { fromEpochDay } from '@/domain/dates';

import { CHART_HEIGHT, CHART_MARGIN, type TrendGeometry } from './trendGeometry';

type ChartAxesProps = { geometry: TrendGeometry };

const MAX_SPAN_DAYS_WITHOUT_YEAR = 180;
const { fontFamily, fontSize } = textStyles.micro;
const LABEL_PROPS = { fill: colors.textFaint, fontFamily, fontSize };

function getTextAnchor(index: number, tickCount: number) {
  if (tickCount === 1) return 'middle';
  if (index === 0) return 'start';
  return index === tickCount - 1 ? 'end' : 'middle';
}

export function ChartAxes({ geometry }: ChartAxesProps) {
  const { dayScale, valueScale, dayTicks, valueTicks, spanDays } = geometry;
  const formatDate = spanDays > MAX_SPAN_DAYS_WITHOUT_YEAR ? formatMonthAndYear : formatDayAndMonth;

  return (
    <>
      {valueTicks.map((value) => (
        <Fragment key={value}>
          <Line
            x1={CHART_MARGIN.left}
            x2="100%"
            y1={valueScale(value)}
            y2={valueScale(value)}
            stroke={colors.border}
          />
          <Text {...LABEL_PROPS} y={valueScale(value) + space.xxs}>
            {value}
          </Text>
        </Fragment>
      ))}
      {dayTicks.map((epochDay, index) => (
        <Text
          key={epochDay}
          {...LABEL_PROPS}
          x={dayScale(epochDay)}
          y={CHART_HEIGHT - space.xxs}
          textAnchor={getTextAnchor(index, dayTicks.length)}
        >
          {formatDate(fromEpochDay(epochDay))}
        </Text>
      ))}
    </>
  );
}
