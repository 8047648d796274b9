import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { strings } from '@/constants/i18n';
import { MAX_INGREDIENT_COUNT } from '@/domain/limits';
import type { RecipeEditor } from '@/hooks/useRecipeEditor';

import { IngredientRow } from './IngredientRow';
import { RefreshNotice } from './RefreshNotice';

type IngredientsCardProps = { editor: RecipeEditor; onAdd: () => void };

const INITIAL_ROW_COUNT = 5;

export function IngredientsCard({ editor, onAdd }: IngredientsCardProps) {
  const { draft, submitCount, updateDraft, getFocusRequestId } = editor;
  const [activeRowId, setActiveRowId] = useState<string | null>(null);
  // A long recipe paints its first rows before the rest are mounted.
  const mountedRowCount = useDeferredValue(MAX_INGREDIENT_COUNT, INITIAL_ROW_COUNT);
  const text = strings.recipes;

  return (
    <Card
      title={text.ingredientsTitle}
      subtitle={draft.rows.length === 0 ? text.noIngredients : undefined}
    >
      <RefreshNotice rows={draft.rows} updateDraft={updateDraft} />
      <View>
        <View role="list">
          {draft.rows.slice(0, mountedRowCount).map((row) => (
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
        </View>
        {draft.rows.length < MAX_INGREDIENT_COUNT ? (
          <Button label={text.addIngredient} icon="add" variant="secondary" onPress={onAdd} />
        ) : (
          <Notice message={text.ingredientLimit} />
        )}
      </View>
    </Card>
  );
}
