import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { strings } from '@/constants/i18n';
import { MAX_INGREDIENT_COUNT } from '@/domain/limits';
import type { RecipeEditor } from '@/hooks/useRecipeEditor';

import { IngredientRow } from './IngredientRow';
import { RefreshNotice } from './RefreshNotice';

type IngredientsCardProps = { editor: RecipeEditor; onAdd: () => void };

export function IngredientsCard({ editor, onAdd }: IngredientsCardProps) {
  const { draft, submitCount, updateDraft, getFocusRequestId } = editor;
  const [activeRowId, setActiveRowId] = useState<string | null>(null);
  const text = strings.recipes;

  return (
    <Card
      title={text.ingredientsTitle}
      subtitle={draft.rows.length === 0 ? text.noIngredients : undefined}
    >
      <RefreshNotice rows={draft.rows} updateDraft={updateDraft} />
      {draft.rows.map((row) => (
        <IngredientRow
          key={row.rowId}
          recipeId={draft.id}
          row={row}
          isActive={row.rowId === activeRowId}
          focusRequestId={getFocusRequestId(row.rowId)}
          submitCount={submitCount}
          updateDraft={updateDraft}
          onActivate={setActiveRowId}
        />
      ))}
      {draft.rows.length < MAX_INGREDIENT_COUNT ? (
        <Button label={text.addIngredient} icon="add" variant="secondary" onPress={onAdd} />
      ) : (
        <Notice message={text.ingredientLimit} />
      )}
    </Card>
  );
}
