import { StyleSheet, View } from 'react-native';

import { Disclaimer } from '@/components/calculators/Disclaimer';
import { Card } from '@/components/common/Card';
import { Column } from '@/components/common/Flex';
import { strings } from '@/constants/i18n';
import { space } from '@/constants/theme';
import type { EntryPair } from '@/domain/entryComparison';
import { DERIVED_METRICS } from '@/domain/journalMetrics';
import { JOURNAL_MEASUREMENT_KEYS } from '@/domain/measurements';
import { selectMetricContext } from '@/store/selectors';
import { useAppStore } from '@/store/useAppStore';

import { MetricComparisonRow } from './MetricComparisonRow';

type EntryComparisonProps = { pair: EntryPair };

export function EntryComparison({ pair }: EntryComparisonProps) {
  const { sex, heightCm } = useAppStore(selectMetricContext);
  const { measuredTitle, derivedTitle, derivedHint } = strings.journal.compare;
  const sections = [
    { title: measuredTitle, subtitle: undefined, metrics: JOURNAL_MEASUREMENT_KEYS },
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
