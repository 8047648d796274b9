import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Flex';
import { strings } from '@/constants/i18n';
import { formatMetric, formatMetricDifference } from '@/constants/i18n/formatMetric';
import { colors, sizes, space, type ColorName } from '@/constants/theme';
import { compareMetric, type EntryPair } from '@/domain/entryComparison';
import type { JournalMetric } from '@/domain/journalMetrics';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { selectMetricContext } from '@/store/selectors';
import { useAppStore } from '@/store/useAppStore';

type MetricComparisonRowProps = { pair: EntryPair; metric: JournalMetric };

function getDifferenceColor(difference: number | null): ColorName {
  if (difference === null) return 'textFaint';
  return difference < 0 ? 'good' : 'text';
}

export function MetricComparisonRow({ pair, metric }: MetricComparisonRowProps) {
  const context = useAppStore(selectMetricContext);
  const goal = useAppStore((state) => state.profile?.goal);
  const { hasLargeText } = useLayoutMetrics();
  const { before, after, difference } = compareMetric(pair, metric, context);
  const isTowardGoal = metric === 'weightKg' && goal === 'gain' && (difference ?? 0) > 0;

  return (
    <Column accessible testID={`comparison-${metric}`} style={styles.row}>
      <Row gap="xxs" isWrapping={hasLargeText}>
        <AppText variant="captionBold" style={hasLargeText ? styles.stackedLabel : styles.label}>
          {strings.journal.metrics[metric]}
        </AppText>
        <AppText variant="caption" color="textFaint" style={styles.value}>
          {formatMetric(metric, before, context.unitSystem)}
        </AppText>
        <AppText variant="caption" color="textSoft" style={styles.value}>
          {formatMetric(metric, after, context.unitSystem)}
        </AppText>
        <AppText variant="label" color={getDifferenceColor(difference)} style={styles.difference}>
          {formatMetricDifference(metric, difference, context.unitSystem)}
        </AppText>
      </Row>
      {isTowardGoal && (
        <AppText variant="captionBold" color="accentLight" style={styles.goal}>
          {strings.journal.compare.towardGoal}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm, borderTopWidth: sizes.border, borderTopColor: colors.border },
  label: { flex: 1 },
  stackedLabel: { width: '100%' },
  value: { flex: 1, textAlign: 'right' },
  difference: { flex: 1.25, textAlign: 'right' },
  goal: { textAlign: 'right' },
});
