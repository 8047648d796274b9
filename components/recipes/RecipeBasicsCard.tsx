import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FieldFrame } from '@/components/common/FieldFrame';
import { Row } from '@/components/common/Flex';
import { TextField } from '@/components/common/TextField';
import { strings } from '@/constants/i18n';
import { getNameError } from '@/constants/i18n/fieldMessages';
import { sizes } from '@/constants/theme';
import { findInvalidNumberField } from '@/domain/recipeDraft';
import { useFocusRequest } from '@/hooks/useFocusRequest';
import type { RecipeEditor } from '@/hooks/useRecipeEditor';

import { ScaleDialog } from './ScaleDialog';
import { ServingsField } from './ServingsField';

type RecipeBasicsCardProps = { editor: RecipeEditor };

export function RecipeBasicsCard({ editor }: RecipeBasicsCardProps) {
  const { draft, submitCount, setFields, getFocusRequestId, validateDraft } = editor;
  const nameRef = useFocusRequest(getFocusRequestId('name'));
  const servingsRef = useFocusRequest(getFocusRequestId('servingsText'));
  const [isScaling, setIsScaling] = useState(false);
  const text = strings.recipes;

  return (
    <Card>
      <TextField
        ref={nameRef}
        label={text.name}
        value={draft.name}
        error={getNameError(draft.name)}
        submitCount={submitCount}
        onChangeText={(name) => setFields({ name })}
      />
      <FieldFrame label={text.servings}>
        <Row gap="xs" align="start">
          <ServingsField
            ref={servingsRef}
            label={text.servings}
            isLabelHidden
            value={draft.servingsText}
            submitCount={submitCount}
            style={styles.servings}
            onChangeText={(servingsText) => setFields({ servingsText })}
          />
          {draft.rows.length > 0 && (
            <Button
              label={text.scale.action}
              icon="resize-outline"
              variant="secondary"
              style={styles.scale}
              onPress={() => setIsScaling(validateDraft(findInvalidNumberField))}
            />
          )}
        </Row>
      </FieldFrame>
      {isScaling && (
        <ScaleDialog draft={draft} onScale={setFields} onClose={() => setIsScaling(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ servings: { flex: 1 }, scale: { minHeight: sizes.field } });
