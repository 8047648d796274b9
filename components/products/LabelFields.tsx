import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Flex';
import { FormTextField } from '@/components/common/FormTextField';
import { Notice } from '@/components/common/Notice';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { strings } from '@/constants/i18n';
import { getNumberError } from '@/constants/i18n/fieldMessages';
import { getNutrientUnit } from '@/constants/i18n/format';
import { LABEL_BASES, type LabelResult } from '@/domain/labelValues';
import { NUMBER_RULES } from '@/domain/numberRules';
import { isOptionalNutrient, NUTRIENTS, type Nutrient } from '@/domain/nutrients';
import type { ProductInput } from '@/domain/productInput';
import { findValueWarning } from '@/domain/valueWarnings';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';

import { formatNutrientLimit, getNutrientError } from './labelErrors';

type LabelFieldsProps = {
  control: Control<ProductInput>;
  input: ProductInput;
  label: LabelResult;
  unconfirmedValues: readonly Nutrient[];
  onChangeBasis: (labelBasis: ProductInput['labelBasis']) => void;
};

const FIELD_ROWS = [
  ['kcal', 'protein'],
  ['carbs', 'fat'],
  ['fibre', 'sugar'],
] as const;

export function LabelFields({
  control,
  input,
  label,
  unconfirmedValues,
  onChangeBasis,
}: LabelFieldsProps) {
  const setCappedNutrients = useController({ control, name: 'cappedNutrients' }).field.onChange;
  const { hasLargeText } = useLayoutMetrics();
  const text = strings.products.form;
  const { gramUnit, labels } = strings.nutrients;
  const nearLimitNutrients = NUTRIENTS.filter(
    (nutrient) => label.values[nutrient].status === 'nearLimit',
  );
  const valueWarning =
    unconfirmedValues.length === 0 && label.nutrients && findValueWarning(label.nutrients);

  return (
    <Card title={text.valuesTitle}>
      <SegmentedControl
        label={text.labelBasisGroup}
        options={LABEL_BASES}
        optionLabels={text.labelBases}
        value={input.labelBasis}
        onChange={onChangeBasis}
      />
      {input.labelBasis === 'perServing' && (
        <FormTextField
          control={control}
          name="servingGrams"
          label={text.servingSize}
          unit={gramUnit}
          isNumeric
          getError={(gramsText) => getNumberError(gramsText, NUMBER_RULES.grams, gramUnit)}
        />
      )}
      {FIELD_ROWS.map((rowNutrients) => (
        <Row key={rowNutrients[0]} align="start" isWrapping={hasLargeText}>
          {rowNutrients.map((nutrient) => (
            <FormTextField
              key={nutrient}
              control={control}
              name={nutrient}
              label={labels[nutrient]}
              unit={getNutrientUnit(nutrient)}
              annotation={isOptionalNutrient(nutrient) ? strings.common.optional : undefined}
              warning={
                unconfirmedValues.includes(nutrient)
                  ? strings.products.badges.incomplete
                  : undefined
              }
              isNumeric
              style={hasLargeText ? styles.stackedField : styles.field}
              getError={() => getNutrientError(nutrient, input, label)}
            />
          ))}
        </Row>
      ))}
      {nearLimitNutrients.length > 0 && (
        <Notice tone="accent" message={text.limitOffer}>
          <Button
            label={text.acceptLimits(nearLimitNutrients.map(formatNutrientLimit))}
            variant="secondary"
            onPress={() => setCappedNutrients([...input.cappedNutrients, ...nearLimitNutrients])}
          />
        </Notice>
      )}
      {valueWarning && <Notice tone="caution" message={text.valueWarnings[valueWarning]} />}
    </Card>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 }, stackedField: { width: '100%' } });
