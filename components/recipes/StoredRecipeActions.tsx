import { useState } from 'react';

import { Row } from '@/components/common/Flex';
import { IconButton } from '@/components/common/IconButton';
import { strings } from '@/constants/i18n';
import type { Recipe } from '@/domain/recipe';

import { DeleteRecipeDialog } from './DeleteRecipeDialog';

type StoredRecipeActionsProps = { recipe: Recipe; onDuplicate: () => void; onDeleted: () => void };

export function StoredRecipeActions({ recipe, onDuplicate, onDeleted }: StoredRecipeActionsProps) {
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <Row gap="xs">
      <IconButton
        icon="copy-outline"
        label={strings.recipes.duplicate}
        isFilled
        onPress={onDuplicate}
      />
      <IconButton
        icon="trash-outline"
        label={strings.recipes.delete}
        isFilled
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && (
        <DeleteRecipeDialog
          recipe={recipe}
          onDeleted={onDeleted}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Row>
  );
}
