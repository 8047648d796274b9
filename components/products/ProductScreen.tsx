import { router } from 'expo-router';
import { useState } from 'react';

import { ButtonPair } from '@/components/common/ButtonPair';
import { IconButton } from '@/components/common/IconButton';
import { BottomBar } from '@/components/layout/BottomBar';
import { FormScreen } from '@/components/layout/FormScreen';
import { strings } from '@/constants/i18n';
import type { ProductTemplate } from '@/domain/productInput';
import { useExitGuard } from '@/hooks/useExitGuard';
import { useProductForm } from '@/hooks/useProductForm';
import { useAppStore } from '@/store/useAppStore';

import { DeleteProductDialog } from './DeleteProductDialog';
import { ProductFields } from './ProductFields';

type ProductScreenProps = { template: ProductTemplate };

function openSubstitute(params: { product: string } | { usda: string }) {
  router.navigate({ pathname: '/substitute', params });
}

export function ProductScreen({ template }: ProductScreenProps) {
  const { id, source, usdaNumber } = template;
  const form = useProductForm(template);
  const exitGuard = useExitGuard(form.isDirty, '/products');
  const isStored = useAppStore((state) => id in state.products);
  const [isDeleting, setIsDeleting] = useState(false);
  const text = strings.products.form;

  // Substitute reads stored or built-in values, so anything else must be saved first.
  function substituteProduct() {
    if (!form.isDirty && isStored) openSubstitute({ product: id });
    else if (!form.isDirty && usdaNumber) openSubstitute({ usda: usdaNumber });
    else void form.submitProduct(() => openSubstitute({ product: id }), { asksFirst: true });
  }

  return (
    <FormScreen
      title={isStored ? text.storedTitle : text.titles[source]}
      exitGuard={exitGuard}
      headerAction={
        isStored && (
          <IconButton
            icon="trash-outline"
            label={text.delete}
            isFilled
            onPress={() => setIsDeleting(true)}
          />
        )
      }
    >
      <ProductFields form={form} />
      <BottomBar>
        <ButtonPair
          secondary={
            form.isPrefilled
              ? { label: strings.substitute.title, onPress: substituteProduct }
              : null
          }
          primary={{
            label: strings.common.save,
            onPress: () => form.submitProduct(exitGuard.exitWithoutAsking),
          }}
        />
      </BottomBar>
      {isDeleting && (
        <DeleteProductDialog
          productId={id}
          onDeleted={exitGuard.exitWithoutAsking}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormScreen>
  );
}
