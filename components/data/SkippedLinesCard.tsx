import { useState } from 'react';

import { strings } from '@/constants/i18n';
import type { SkippedLine, SkipReason } from '@/domain/journalCsv/types';
import { getDisplayRange, getMeasurementUnit } from '@/domain/measurements';
import { UNIT_SYSTEMS } from '@/domain/units';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column } from '../common/Flex';

type SkippedLinesCardProps = { lines: readonly SkippedLine[] };

const INITIAL_LINE_COUNT = 5;
const PAGE_LINE_COUNT = 50;

const { skipped } = strings.data.import;

function describeReason(reason: SkipReason): string {
  if (!('key' in reason)) {
    return 'text' in reason ? skipped[reason.code](reason.text) : skipped[reason.code];
  }

  const { key } = reason;
  const label = strings.measurements.labels[key];
  if (reason.code === 'invalidNumber') {
    const units = UNIT_SYSTEMS.map((unitSystem) => getMeasurementUnit(key, unitSystem));
    return skipped.invalidNumber(label, reason.text, units);
  }

  const unitSystem = reason.unit === getMeasurementUnit(key, 'metric') ? 'metric' : 'imperial';
  const range = strings.validation.range(getDisplayRange(key, unitSystem), reason.unit);
  return skipped.outOfRange(label, `${reason.value} ${reason.unit}`, range);
}

export function SkippedLinesCard({ lines }: SkippedLinesCardProps) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_LINE_COUNT);
  return (
    <Card title={skipped.title(lines.length)} testID="skipped-lines">
      {lines.slice(0, visibleCount).map(({ lineNumber, reason }) => (
        <Column key={lineNumber}>
          <AppText variant="captionBold" color="caution">
            {skipped.line(lineNumber)}
          </AppText>
          <AppText variant="caption" color="textSoft">
            {describeReason(reason)}
          </AppText>
        </Column>
      ))}
      {lines.length > visibleCount && (
        <Button
          label={skipped.showMore}
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + PAGE_LINE_COUNT)}
        />
      )}
    </Card>
  );
}
