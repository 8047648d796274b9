import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Flex';
import { NutrientDot } from '@/components/products/NutrientDot';
import { strings } from '@/constants/i18n';
import { formatNutrient } from '@/constants/i18n/format';
import { BASES, type Basis } from '@/domain/nutrients';
import type { DraftSummary } from '@/domain/recipeDraft';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';

type TotalsTableProps = { summary: DraftSummary };

function getCellStyle(basis: Basis) {
  return [styles.cell, basis === 'kcal' && styles.wideCell];
}

export function TotalsTable({ summary: { total, perServing, invalidRowCount } }: TotalsTableProps) {
  const { isCompact } = useLayoutMetrics();
  const text = strings.recipes.totals;
  const rows = [
    {
      label: text.total,
      amounts: total,
      variant: isCompact ? 'micro' : 'caption',
      color: 'textSoft',
    },
    {
      label: text.perServing,
      amounts: perServing,
      variant: isCompact ? 'captionBold' : 'label',
      color: 'text',
    },
  ] as const;

  return (
    <Column testID="totals" gap="hair">
      {invalidRowCount > 0 && (
        <AppText role="status" variant="microBold" color="caution">
          {text.leftOut(invalidRowCount)}
        </AppText>
      )}
      <Row gap="hair">
        <View style={styles.rowLabel} />
        {BASES.map((basis) => (
          <Row key={basis} gap="xxs" style={getCellStyle(basis)}>
            <NutrientDot nutrient={basis} />
            <AppText variant="micro" color="textFaint">
              {strings.nutrients.shortLabels[basis]}
            </AppText>
          </Row>
        ))}
      </Row>
      {rows.map(({ label, amounts, variant, color }) => (
        <Row key={label} accessible gap="hair">
          <AppText variant="micro" color="textSoft" style={styles.rowLabel}>
            {label}
          </AppText>
          {BASES.map((basis) => (
            <AppText key={basis} variant={variant} color={color} style={getCellStyle(basis)}>
              {formatNutrient(basis, amounts?.[basis] ?? null)}
            </AppText>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  rowLabel: { flex: 1.2 },
  cell: { flex: 1, justifyContent: 'flex-end', textAlign: 'right' },
  wideCell: { flex: 1.25 },
});
