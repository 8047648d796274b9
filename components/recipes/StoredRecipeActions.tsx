import { useState } from 'react';

import { Row } from '@/components/common/Flex';
import { IconButton } from '@/components/common/IconButton';
import { strings } from '@/constants/i18n';
import type { Recipe } from '@/domain/recipe';
import { duplicateRecipe } from '@/domain/recipeDraft';
import type { ExitGuard } from '@/hooks/useExitGuard';
import { useWriteFeedback } from '@/hooks/useToast';
import { createId } from '@/services/ids';
import { useAppStore } from '@/store/useAppStore';

import { DeleteRecipeDialog } from './DeleteRecipeDialog';

type StoredRecipeActionsProps = { recipe: Recipe; exitGuard: ExitGuard };

export function StoredRecipeActions({ recipe, exitGuard }: StoredRecipeActionsProps) {
  const saveRecipe = useAppStore((state) => state.saveRecipe);
  const acknowledgeWrite = useWriteFeedback();
  const [copyId] = useState(createId);
  const [isDeleting, setIsDeleting] = useState(false);
  const text = strings.recipes;

  // Unsaved edits stay in the original's draft, which the list offers to continue.
  function openCopy() {
    void acknowledgeWrite(saveRecipe(duplicateRecipe(recipe, copyId, text.copySuffix)), {
      message: text.duplicated,
    });
    exitGuard.replaceWithoutAsking(`/recipes/${copyId}`);
  }

  return (
    <Row gap="xs">
      <IconButton icon="copy-outline" label={text.duplicate} isFilled onPress={openCopy} />
      <IconButton
        icon="trash-outline"
        label={text.delete}
        isFilled
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && (
        <DeleteRecipeDialog
          recipe={recipe}
          onDeleted={exitGuard.exitWithoutAsking}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Row>
  );
}
