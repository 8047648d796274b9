import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Flex';
import { Quantity } from '@/components/common/Quantity';
import { describeCircumferences } from '@/constants/i18n/describeMeasurements';
import { formatLongDate, formatWeekday } from '@/constants/i18n/format';
import { colors, PINNED_MAX_FONT_SCALE, radii, sizes, space } from '@/constants/theme';
import type { JournalEntry } from '@/domain/journalEntry';
import { roundMeasurement } from '@/domain/measurements';
import { convertFromMetric, UNITS, type UnitSystem } from '@/domain/units';

type EntrySummaryProps = { entry: JournalEntry; unitSystem: UnitSystem };

export const EntrySummary = memo(function EntrySummary({ entry, unitSystem }: EntrySummaryProps) {
  const { date, weightKg, note } = entry;
  const tapeTexts = describeCircumferences(entry, unitSystem);
  const unit = UNITS[unitSystem].mass;

  return (
    <Column gap="xs">
      <Row>
        <View style={styles.weekday}>
          <AppText
            variant="microBold"
            color="accentLight"
            maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
          >
            {formatWeekday(date)}
          </AppText>
        </View>
        <Column isFlexible>
          <AppText variant="label">{formatLongDate(date)}</AppText>
          {note !== '' && (
            <AppText variant="caption" color="textFaint" numberOfLines={1}>
              {note}
            </AppText>
          )}
        </Column>
        {weightKg !== null && (
          <Quantity
            variant="subheading"
            value={String(roundMeasurement(convertFromMetric(weightKg, unit)))}
            unit={unit}
            style={styles.weight}
          />
        )}
      </Row>
      {tapeTexts.length > 0 && (
        <Row gap="xxs" isWrapping>
          {tapeTexts.map((tapeText) => (
            <AppText key={tapeText} variant="caption" color="textSoft" style={styles.tape}>
              {tapeText}
            </AppText>
          ))}
        </Row>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  weekday: {
    width: sizes.touchTarget,
    height: space.xxxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.well,
  },
  weight: { paddingRight: space.xxs },
  tape: {
    paddingHorizontal: space.xs,
    paddingVertical: space.hair,
    borderRadius: radii.sm,
    backgroundColor: colors.well,
  },
});
