import { useState } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Notice } from '@/components/common/Notice';
import { strings } from '@/constants/i18n';
import { formatGrams } from '@/constants/i18n/format';
import { parseNumber } from '@/domain/numberParsing';
import { NUMBER_RULES } from '@/domain/numberRules';
import type { RecipeDraft } from '@/domain/recipe';
import { scaleDraft, type ScalingError } from '@/domain/recipeScaling';
import { useToast } from '@/hooks/useToast';

import { ServingsField } from './ServingsField';

type ScaleDialogProps = {
  draft: RecipeDraft;
  onScale: (draft: RecipeDraft) => void;
  onClose: () => void;
};

const text = strings.recipes.scale;

function describeError({ row, grams, range }: ScalingError): string {
  const name = row?.snapshot.name ?? strings.recipes.cookedWeight.label;
  return text.outOfRange(
    name,
    formatGrams(grams),
    strings.validation.range(range, strings.nutrients.gramUnit),
  );
}

export function ScaleDialog({ draft, onScale, onClose }: ScaleDialogProps) {
  const { showToast } = useToast();
  const [servingsText, setServingsText] = useState(draft.servingsText);
  const [submitCount, setSubmitCount] = useState(0);
  const servings = parseNumber(servingsText, NUMBER_RULES.servings).value;
  const result = servings === null ? null : scaleDraft(draft, servings);

  function submitScale() {
    setSubmitCount(submitCount + 1);
    if (servings === null || !result?.draft) return;
    onScale(result.draft);
    showToast({ message: text.done(servings) });
    onClose();
  }

  return (
    <ConfirmDialog
      title={text.title}
      message={text.message}
      confirmLabel={text.confirm}
      onConfirm={submitScale}
      onCancel={onClose}
    >
      <ServingsField
        label={text.servings}
        value={servingsText}
        submitCount={submitCount}
        onChangeText={setServingsText}
      />
      {result?.error && <Notice tone="danger" message={describeError(result.error)} />}
    </ConfirmDialog>
  );
}
