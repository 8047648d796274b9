import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Column, Row } from '@/components/common/Flex';
import { Quantity } from '@/components/common/Quantity';
import { strings } from '@/constants/i18n';
import { formatShortDate } from '@/constants/i18n/format';
import {
  formatMetric,
  formatMetricDifference,
  formatMetricNumber,
} from '@/constants/i18n/formatMetric';
import { fromEpochDay } from '@/domain/dates';
import { getMetricUnit, type JournalMetric } from '@/domain/journalMetrics';
import type { TrendPoint } from '@/domain/trend';
import type { UnitSystem } from '@/domain/units';

type ChartReadingProps = {
  metric: JournalMetric;
  point: TrendPoint;
  weeklyChange: number | null;
  unitSystem: UnitSystem;
};

export function ChartReading({ metric, point, weeklyChange, unitSystem }: ChartReadingProps) {
  const { chart, metrics } = strings.journal;
  return (
    <Column testID="result" gap="hair">
      <AppText variant="caption" color="textSoft">
        {`${metrics[metric]} · ${formatShortDate(fromEpochDay(point.epochDay))}`}
      </AppText>
      <Row gap="xs" isSpread isWrapping>
        <Quantity
          variant="display"
          value={formatMetricNumber(metric, point.value)}
          unit={getMetricUnit(metric, unitSystem)}
        />
        <Column gap="hair" style={styles.trend}>
          <Badge tone="accent" label={chart.trend(formatMetric(metric, point.trend, unitSystem))} />
          {weeklyChange !== null && (
            <AppText variant="caption" color="textSoft">
              {chart.weeklyChange(formatMetricDifference(metric, weeklyChange, unitSystem))}
            </AppText>
          )}
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ trend: { alignItems: 'center' } });
