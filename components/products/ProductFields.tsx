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
  form: { control, template, pendingConfirmation },
}: ProductFieldsProps) {
  // useWatch types every field as optional, but each has a default value.
  const input = useWatch({ control }) as ProductInput;
  const label = parseLabel(input);
  const unconfirmedValues = listUnconfirmedValues(template, input);

  return (
    <ScrollContent>
      {unconfirmedValues.length > 0 && (
        <Notice tone="caution" message={text.incomplete(unconfirmedValues)} />
      )}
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
      />
      {label.nutrients && (
        <Card title={text.summaryTitle}>
          <MacroBreakdown amounts={calculateAmounts(label.nutrients, 100)} />
        </Card>
      )}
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
          title={text.confirmTitle}
          message={text.confirmMessage(pendingConfirmation.missingValues)}
          confirmLabel={text.confirmAction}
          onConfirm={pendingConfirmation.onConfirm}
          onCancel={pendingConfirmation.onCancel}
        />
      )}
    </ScrollContent>
  );
}
