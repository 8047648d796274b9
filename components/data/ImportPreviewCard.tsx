import { strings } from '@/constants/i18n';
import { formatGrouped, formatShortDate } from '@/constants/i18n/format';
import type { ImportPreview } from '@/hooks/data/useImportReview';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Flex';
import { Notice } from '../common/Notice';
import { QuantityTile } from '../common/QuantityTile';
import { ImportedDayRow } from './ImportedDayRow';

type ImportPreviewCardProps = { preview: ImportPreview };

const SAMPLE_DAY_COUNT = 3;

export function ImportPreviewCard({ preview: { days, plan } }: ImportPreviewCardProps) {
  const text = strings.data.import.preview;
  const firstDay = days[0];
  const lastDay = days.at(-1);
  if (!firstDay || !lastDay) return <Notice tone="caution" message={text.nothingReadable} />;

  const { added: addedCount, conflicting: conflictCount } = plan.counts;
  const completedCount = plan.writes.length - addedCount;
  const dateRange = text.dateRange(formatShortDate(firstDay.date), formatShortDate(lastDay.date));

  return (
    <Card title={text.title} subtitle={dateRange} testID="import-preview">
      <Row gap="xs" align="stretch">
        <QuantityTile label={text.added} value={formatGrouped(addedCount)} />
        <QuantityTile label={text.existing} value={formatGrouped(days.length - addedCount)} />
      </Row>
      <Column gap="sm">
        {days
          .slice(-SAMPLE_DAY_COUNT)
          .reverse()
          .map((day) => (
            <ImportedDayRow key={day.date} day={day} />
          ))}
        {days.length > SAMPLE_DAY_COUNT && (
          <AppText variant="caption" color="textFaint">
            {text.moreDays(days.length - SAMPLE_DAY_COUNT)}
          </AppText>
        )}
      </Column>
      {plan.writes.length === 0 && <Notice tone="good" message={text.nothingNew} />}
      {completedCount > 0 && <Notice message={text.completed(completedCount)} />}
      {conflictCount > 0 && <Notice message={text.conflicting(conflictCount)} />}
    </Card>
  );
}
