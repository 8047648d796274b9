import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Deferred } from '@/components/common/Deferred';
import { BottomBar } from '@/components/layout/BottomBar';
import { FormScreen } from '@/components/layout/FormScreen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { FoodPicker } from '@/components/products/FoodPicker';
import { SelectionCredits } from '@/components/products/SelectionCredits';
import { strings } from '@/constants/i18n';
import { addRow } from '@/domain/draftEdits';
import type { FoodSelection } from '@/domain/food';
import { summarizeDraft } from '@/domain/recipeDraft';
import { useIsViewportShort } from '@/hooks/useIsViewportShort';
import { useRecipeEditor } from '@/hooks/useRecipeEditor';
import { useToast } from '@/hooks/useToast';
import { createId } from '@/services/ids';

import { CookedWeightCard } from './CookedWeightCard';
import { IngredientsCard } from './IngredientsCard';
import { RecipeBasicsCard } from './RecipeBasicsCard';
import { ServingCard } from './ServingCard';
import { StepsCard } from './StepsCard';
import { StoredRecipeActions } from './StoredRecipeActions';
import { TotalsTable } from './TotalsTable';

type RecipeEditorScreenProps = { recipeId: string };

export function RecipeEditorScreen({ recipeId }: RecipeEditorScreenProps) {
  const editor = useRecipeEditor(recipeId);
  const { recipe, draft, exitGuard } = editor;
  const isViewportShort = useIsViewportShort();
  const { hideToast } = useToast();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const summary = summarizeDraft(draft);
  const text = strings.recipes;

  function addIngredient(selection: FoodSelection) {
    const rowId = createId();
    // Undoing an earlier removal after this could take the recipe past its row limit.
    hideToast();
    editor.updateDraft((current) => addRow(current, selection, rowId));
    editor.focusField(rowId);
    setIsPickerOpen(false);
  }

  return (
    <FormScreen
      title={recipe ? text.editTitle : text.newRecipe}
      exitGuard={exitGuard}
      headerAction={
        recipe && (
          <StoredRecipeActions
            recipe={recipe}
            onDuplicate={editor.submitCopy}
            onDeleted={exitGuard.exitWithoutAsking}
          />
        )
      }
      onDiscard={editor.discardDraft}
    >
      <ScrollContent>
        <RecipeBasicsCard editor={editor} />
        <IngredientsCard editor={editor} onAdd={() => setIsPickerOpen(true)} />
        <Deferred>
          {draft.rows.length > 0 && summary.perServing && (
            <ServingCard perServing={summary.perServing} />
          )}
        </Deferred>
        <StepsCard editor={editor} />
        <CookedWeightCard editor={editor} summary={summary} />
        <SelectionCredits selections={draft.rows} />
      </ScrollContent>
      <BottomBar>
        <TotalsTable summary={summary} />
        {!isViewportShort && <Button label={text.save} onPress={editor.submitRecipe} />}
      </BottomBar>
      {isPickerOpen && (
        <FoodPicker
          title={text.addIngredient}
          onPick={addIngredient}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormScreen>
  );
}
