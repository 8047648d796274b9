import { useWatch } from 'react-hook-form';

import { MacroBreakdown } from '@/components/charts/MacroBreakdown';
import { Card } from '@/components/common/Card';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { FormTextField } from '@/components/common/FormTextField';
import { Notice } from '@/components/common/Notice';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { strings } from '@/constants/i18n';
import { getLengthError, getNameError } from '@/constants/i18n/fieldMessages';
import { isStorableBarcode } from '@/domain/barcode';
import { parseLabel } from '@/domain/labelValues';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import { calculateAmounts } from '@/domain/nutrients';
import { listUnconfirmedValues, type ProductInput } from '@/domain/productInput';
import type { ProductForm } from '@/hooks/useProductForm';
import { selectProductByBarcode } from '@/store/selectors';
import { useAppStore } from '@/store/useAppStore';

import { DataCredit } from './DataCredit';
import { LabelFields } from './LabelFields';

type ProductFieldsProps = { form: ProductForm };

const text = strings.products.form;

function getBarcodeError(barcode: string, productId: string): string | undefined {
  const state = useAppStore.getState();
  if (barcode.trim() === '' || barcode === state.products[productId]?.barcode) return undefined;
  if (!isStorableBarcode(barcode)) return text.barcodeInvalid;
  const owner = selectProductByBarcode(state, barcode);
  return owner && owner.id !== productId ? text.barcodeTaken(owner.name) : undefined;
}

export function ProductFields({
  form: { control, template, isPrefilled, pendingConfirmation, setLabelBasis },
}: ProductFieldsProps) {
  // useWatch types every field as optional, but each has a default value.
  const input = useWatch({ control }) as ProductInput;
  const label = parseLabel(input);
  const unconfirmedValues = listUnconfirmedValues(template, input);

  const summaryCard = (
    <Card title={input.name.trim() || strings.products.unnamed} subtitle={text.summaryCaption}>
      <MacroBreakdown amounts={label.nutrients && calculateAmounts(label.nutrients, 100)} />
    </Card>
  );

  return (
    <ScrollContent>
      {unconfirmedValues.length > 0 && (
        <Notice tone="caution" message={text.incomplete(unconfirmedValues)} />
      )}
      {isPrefilled && summaryCard}
      <Card>
        <FormTextField control={control} name="name" label={text.name} getError={getNameError} />
        <FormTextField
          control={control}
          name="brand"
          label={text.brand}
          annotation={strings.common.optional}
          getError={(brand) => getLengthError(brand, MAX_TEXT_LENGTH.brand)}
        />
      </Card>
      <LabelFields
        control={control}
        input={input}
        label={label}
        unconfirmedValues={unconfirmedValues}
        onChangeBasis={setLabelBasis}
      />
      {!isPrefilled && label.nutrients && summaryCard}
      <Card>
        <FormTextField
          control={control}
          name="barcode"
          label={text.barcode}
          annotation={strings.common.optional}
          isNumeric
          inputMode="numeric"
          getError={(barcode) => getBarcodeError(barcode, template.id)}
        />
      </Card>
      {template.source !== 'manual' && <DataCredit source={template.source} />}
      {pendingConfirmation && (
        <ConfirmDialog
          {...(pendingConfirmation.missingValues.length > 0
            ? text.confirmMissing(pendingConfirmation.missingValues)
            : text.confirmSave)}
          onConfirm={pendingConfirmation.onConfirm}
          onCancel={pendingConfirmation.onCancel}
        />
      )}
    </ScrollContent>
  );
}
