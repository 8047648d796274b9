import { useEffect } from 'react';

import { Button } from '@/components/common/Button';
import { BottomBar } from '@/components/layout/BottomBar';
import { strings } from '@/constants/i18n';
import type { Product } from '@/domain/food';
import type { ProductTemplate } from '@/domain/productInput';
import { useProductForm } from '@/hooks/useProductForm';

import { ProductFields } from './ProductFields';

type FoodPickerFormProps = {
  template: ProductTemplate;
  onDirtyChange: (isDirty: boolean) => void;
  onSaved: (product: Product) => void;
};

export function FoodPickerForm({ template, onDirtyChange, onSaved }: FoodPickerFormProps) {
  const form = useProductForm(template);
  useEffect(() => onDirtyChange(form.isDirty), [form.isDirty, onDirtyChange]);

  return (
    <>
      <ProductFields form={form} />
      <BottomBar>
        <Button
          label={strings.products.form.saveAndUse}
          onPress={() => form.submitProduct(onSaved)}
        />
      </BottomBar>
    </>
  );
}
