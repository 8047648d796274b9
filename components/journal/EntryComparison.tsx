import { StyleSheet, View } from 'react-native';

import { Disclaimer } from '@/components/calculators/Disclaimer';
import { Card } from '@/components/common/Card';
import { Column } from '@/components/common/Flex';
import { strings } from '@/constants/i18n';
import { formatShortDate } from '@/constants/i18n/format';
import { space } from '@/constants/theme';
import { compareMetric, type EntryPair } from '@/domain/entryComparison';
import { DERIVED_METRICS } from '@/domain/journalMetrics';
import { JOURNAL_MEASUREMENT_KEYS } from '@/domain/measurements';
import { UNITS } from '@/domain/units';
import { selectMetricContext } from '@/store/selectors';
import { useAppStore } from '@/store/useAppStore';

import { MetricComparisonRow } from './MetricComparisonRow';

type EntryComparisonProps = { pair: EntryPair };

export function EntryComparison({ pair }: EntryComparisonProps) {
  const context = useAppStore(selectMetricContext);
  const { sex, heightCm, unitSystem } = context;
  const { difference } = compareMetric(pair, 'weightKg', context);
  const { weightChange, dateSpan, measuredTitle, derivedTitle, derivedHint } =
    strings.journal.compare;
  const sections = [
    {
      title: difference === null ? measuredTitle : weightChange(difference, UNITS[unitSystem].mass),
      subtitle: dateSpan(formatShortDate(pair.earlier.date), formatShortDate(pair.later.date)),
      metrics: JOURNAL_MEASUREMENT_KEYS,
    },
    {
      title: derivedTitle,
      subtitle: sex && heightCm ? undefined : derivedHint,
      metrics: DERIVED_METRICS,
    },
  ];

  return (
    <Column testID="result" gap="sm">
      {sections.map(({ title, subtitle, metrics }) => (
        <Card key={title} title={title} subtitle={subtitle} style={styles.card}>
          <View>
            {metrics.map((metric) => (
              <MetricComparisonRow key={metric} pair={pair} metric={metric} />
            ))}
          </View>
        </Card>
      ))}
      <Disclaimer />
    </Column>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: space.xs } });
