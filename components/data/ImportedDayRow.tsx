import { describeCircumferences } from '@/constants/i18n/describeMeasurements';
import { formatMeasurement, formatShortDate } from '@/constants/i18n/format';
import type { ImportedDay } from '@/domain/journalCsv/types';
import { selectUnitSystem } from '@/store/selectors';
import { useAppStore } from '@/store/useAppStore';

import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Flex';

type ImportedDayRowProps = { day: ImportedDay };

export function ImportedDayRow({ day }: ImportedDayRowProps) {
  const unitSystem = useAppStore(selectUnitSystem);
  const circumferences = describeCircumferences(day, unitSystem);
  const details = [...circumferences, day.note].filter((detail) => detail !== '').join(' · ');

  return (
    <Column>
      <Row isSpread isWrapping>
        <AppText color="textSoft">{formatShortDate(day.date)}</AppText>
        {day.weightKg !== null && (
          <AppText variant="label">
            {formatMeasurement('weightKg', day.weightKg, unitSystem)}
          </AppText>
        )}
      </Row>
      {details !== '' && (
        <AppText variant="caption" color="textFaint" numberOfLines={2}>
          {details}
        </AppText>
      )}
    </Column>
  );
}
