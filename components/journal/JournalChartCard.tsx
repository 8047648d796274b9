import { useMemo, useState } from 'react';

import { Disclaimer } from '@/components/calculators/Disclaimer';
import { TrendChart } from '@/components/charts/TrendChart';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { strings } from '@/constants/i18n';
import { formatLongDate } from '@/constants/i18n/format';
import { formatMetric } from '@/constants/i18n/formatMetric';
import { fromEpochDay } from '@/domain/dates';
import type { JournalMetric } from '@/domain/journalMetrics';
import {
  CHART_RANGES,
  createSeries,
  filterByRange,
  getDefaultRange,
  listChartableMetrics,
  type ChartRange,
} from '@/domain/journalSeries';
import { calculateWeeklyChange, type TrendPoint } from '@/domain/trend';
import { selectEntriesNewestFirst, selectMetricContext } from '@/store/selectors';
import { useAppStore } from '@/store/useAppStore';

import { ChartReading } from './ChartReading';

export function JournalChartCard() {
  const entries = useAppStore(selectEntriesNewestFirst);
  const context = useAppStore(selectMetricContext);
  const [chosenMetric, setChosenMetric] = useState<JournalMetric>('weightKg');
  const [chosenRange, setChosenRange] = useState<ChartRange | null>(null);
  const [selectedDay, setSelectedDay] = useState<number | null>(null);

  const metrics = useMemo(() => listChartableMetrics(entries, context), [entries, context]);
  const metric = metrics.includes(chosenMetric) ? chosenMetric : (metrics[0] ?? chosenMetric);
  const series = useMemo(() => createSeries(entries, metric, context), [entries, metric, context]);
  const range = chosenRange ?? getDefaultRange(series);
  const points = useMemo(() => filterByRange(series, range), [series, range]);
  const weeklyChange = useMemo(() => calculateWeeklyChange(points), [points]);

  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) return null;

  const { chart, metrics: metricLabels } = strings.journal;
  const { unitSystem } = context;
  const selectedPoint = points.find(({ epochDay }) => epochDay === selectedDay) ?? lastPoint;
  const describePoint = ({ value, epochDay }: TrendPoint) =>
    chart.reading(formatMetric(metric, value, unitSystem), formatLongDate(fromEpochDay(epochDay)));

  return (
    <Card>
      {metrics.length > 1 && (
        <ChipRow label={chart.metric}>
          {metrics.map((option) => (
            <Chip
              key={option}
              label={metricLabels[option]}
              isSelected={option === metric}
              onPress={() => setChosenMetric(option)}
            />
          ))}
        </ChipRow>
      )}
      <ChartReading
        metric={metric}
        point={selectedPoint}
        weeklyChange={weeklyChange}
        unitSystem={unitSystem}
      />
      <TrendChart
        points={points}
        selectedPoint={selectedPoint}
        description={chart.description(
          metricLabels[metric],
          points.length,
          describePoint(firstPoint),
          describePoint(lastPoint),
        )}
        onSelectDay={setSelectedDay}
      />
      <SegmentedControl
        label={chart.range}
        options={CHART_RANGES}
        optionLabels={chart.ranges}
        value={range}
        onChange={setChosenRange}
      />
      {metric === 'bodyFat' && <Disclaimer />}
    </Card>
  );
}
