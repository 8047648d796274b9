import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { strings } from '@/constants/i18n';
import type { Product } from '@/domain/food';
import type { Basis } from '@/domain/nutrients';
import {
  createProduct,
  createProductInput,
  listUnconfirmedValues,
  switchLabelBasis,
  type ProductInput,
  type ProductTemplate,
} from '@/domain/productInput';
import { useAppStore } from '@/store/useAppStore';

import { useWriteFeedback } from './useToast';

export type ProductForm = ReturnType<typeof useProductForm>;

type PendingConfirmation = { missingValues: Basis[]; onConfirm: () => void; onCancel: () => void };

/** Returns a function that stores a product and acknowledges it. */
export function useProductSave() {
  const saveProduct = useAppStore((state) => state.saveProduct);
  const acknowledgeWrite = useWriteFeedback();
  return (product: Product) =>
    void acknowledgeWrite(saveProduct(product), { message: strings.products.form.saved });
}

export function useProductForm(initialTemplate: ProductTemplate) {
  const saveProduct = useProductSave();
  const [template, setTemplate] = useState(initialTemplate);
  const [pendingConfirmation, setPendingConfirmation] = useState<PendingConfirmation | null>(null);
  const { control, formState, getValues, handleSubmit, reset } = useForm({
    defaultValues: createProductInput(template),
  });

  function completeSave(product: Product, onSaved: (product: Product) => void) {
    saveProduct(product);
    setPendingConfirmation(null);
    setTemplate(product);
    reset(createProductInput(product));
    onSaved(product);
  }

  function setLabelBasis(labelBasis: ProductInput['labelBasis']) {
    reset(switchLabelBasis(template, getValues(), labelBasis), { keepDefaultValues: true });
  }

  /** Asks before saving when `asksFirst`, and always when a value is still missing. */
  function submitProduct(
    onSaved: (product: Product) => void,
    { asksFirst } = { asksFirst: false },
  ) {
    return handleSubmit((input) => {
      const product = createProduct(template, input);
      if (product === null) return;

      const missingValues = listUnconfirmedValues(template, input);
      const onConfirm = () => completeSave(product, onSaved);
      if (missingValues.length === 0 && !asksFirst) onConfirm();
      else
        setPendingConfirmation({
          missingValues,
          onConfirm,
          onCancel: () => setPendingConfirmation(null),
        });
    })();
  }

  return {
    control,
    template,
    isPrefilled: initialTemplate.kcal100 !== undefined,
    isDirty: formState.isDirty,
    pendingConfirmation,
    setLabelBasis,
    submitProduct,
  };
}
