import { AppText } from '@/components/common/AppText';
import { ChangeRow } from '@/components/common/ChangeRow';
import { Column } from '@/components/common/Flex';
import { strings } from '@/constants/i18n';
import { getNutrientUnit, UNKNOWN_VALUE } from '@/constants/i18n/format';
import type { FoodSnapshot } from '@/domain/food';
import { NUTRIENTS, type Nutrient } from '@/domain/nutrients';

type SnapshotChangesProps = { before: FoodSnapshot; after: FoodSnapshot };

/** Unrounded, so that a small change does not show as two equal numbers. */
function formatValue(snapshot: FoodSnapshot, nutrient: Nutrient): string {
  const value = snapshot[`${nutrient}100`];
  return value === null ? UNKNOWN_VALUE : `${value} ${getNutrientUnit(nutrient)}`;
}

export function SnapshotChanges({ before, after }: SnapshotChangesProps) {
  const fields = [
    { label: strings.recipes.name, before: before.name, after: after.name },
    ...NUTRIENTS.map((nutrient) => ({
      label: strings.nutrients.shortLabels[nutrient],
      before: formatValue(before, nutrient),
      after: formatValue(after, nutrient),
    })),
  ];
  return (
    <Column gap="xxs">
      <AppText variant="label">{before.name}</AppText>
      {fields
        .filter((field) => field.before !== field.after)
        .map((field) => (
          <ChangeRow key={field.label} {...field} />
        ))}
    </Column>
  );
}
