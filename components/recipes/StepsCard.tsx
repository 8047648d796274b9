import { Card } from '@/components/common/Card';
import { TextField } from '@/components/common/TextField';
import { strings } from '@/constants/i18n';
import { getLengthError } from '@/constants/i18n/fieldMessages';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import { useFocusRequest } from '@/hooks/useFocusRequest';
import type { RecipeEditor } from '@/hooks/useRecipeEditor';

type StepsCardProps = { editor: RecipeEditor };

export function StepsCard({
  editor: { draft, submitCount, setFields, getFocusRequestId },
}: StepsCardProps) {
  const inputRef = useFocusRequest(getFocusRequestId('steps'));
  return (
    <Card>
      <TextField
        ref={inputRef}
        label={strings.recipes.steps}
        placeholder={strings.recipes.stepsPlaceholder}
        multiline
        value={draft.steps}
        error={getLengthError(draft.steps, MAX_TEXT_LENGTH.steps)}
        submitCount={submitCount}
        onChangeText={(steps) => setFields({ steps })}
      />
    </Card>
  );
}
