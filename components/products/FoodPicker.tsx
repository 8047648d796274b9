import { useState } from 'react';

import { DiscardDialog } from '@/components/common/DiscardDialog';
import { FullScreenModal } from '@/components/layout/FullScreenModal';
import { LazyBarcodeScanner } from '@/components/scanner/LazyBarcodeScanner';
import { strings } from '@/constants/i18n';
import { createSelection, type FoodSelection, type Product } from '@/domain/food';
import {
  createOnlineTemplate,
  createProductWithoutReview,
  type ProductTemplate,
} from '@/domain/productInput';
import { useProductSave } from '@/hooks/useProductForm';
import { createId } from '@/services/ids';
import { useAppStore } from '@/store/useAppStore';

import type { FoodHandlers } from './foodHandlers';
import { FoodPickerForm } from './FoodPickerForm';
import { FoodPickerSearch } from './FoodPickerSearch';

type FoodPickerProps = {
  title: string;
  onPick: (selection: FoodSelection) => void;
  onClose: () => void;
};

type PickerStep = { name: 'search' | 'scan' } | { name: 'form'; template: ProductTemplate };

/** The one food picker. It can scan or add a product without leaving the screen beneath it. */
export function FoodPicker({ title, onPick, onClose }: FoodPickerProps) {
  const recordProductPick = useAppStore((state) => state.recordProductPick);
  const saveProduct = useProductSave();
  const [query, setQuery] = useState('');
  const [step, setStep] = useState<PickerStep>({ name: 'search' });
  const [isFormDirty, setIsFormDirty] = useState(false);
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);

  function pickProduct(product: Product) {
    void recordProductPick(product.id);
    onPick(createSelection(product));
  }

  const handlers: FoodHandlers = {
    onPickSaved: pickProduct,
    onPickBasic: (food) => onPick(createSelection(food)),
    onPickOnline(onlineProduct) {
      const template = createOnlineTemplate(onlineProduct, createId());
      const product = createProductWithoutReview(template);
      if (product === null) {
        setStep({ name: 'form', template });
        return;
      }
      saveProduct(product);
      pickProduct(product);
    },
    onAddManually: (knownFields) =>
      setStep({ name: 'form', template: { ...knownFields, id: createId(), source: 'manual' } }),
  };

  function returnToSearch() {
    setIsAskingToDiscard(false);
    setStep({ name: 'search' });
  }

  function goBack() {
    if (step.name === 'search') onClose();
    else if (step.name === 'form' && isFormDirty) setIsAskingToDiscard(true);
    else returnToSearch();
  }

  function getStepTitle(): string {
    if (step.name === 'form') return strings.products.form.titles[step.template.source];
    return step.name === 'scan' ? strings.products.scanner.title : title;
  }

  return (
    <FullScreenModal title={getStepTitle()} onClose={goBack}>
      {step.name === 'search' && (
        <FoodPickerSearch
          query={query}
          handlers={handlers}
          onChangeQuery={setQuery}
          onScan={() => setStep({ name: 'scan' })}
        />
      )}
      {step.name === 'scan' && <LazyBarcodeScanner handlers={handlers} />}
      {step.name === 'form' && (
        <FoodPickerForm
          template={step.template}
          onDirtyChange={setIsFormDirty}
          onSaved={pickProduct}
        />
      )}
      {isAskingToDiscard && (
        <DiscardDialog onDiscard={returnToSearch} onCancel={() => setIsAskingToDiscard(false)} />
      )}
    </FullScreenModal>
  );
}
