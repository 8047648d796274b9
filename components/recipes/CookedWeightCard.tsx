import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Flex';
import { Notice } from '@/components/common/Notice';
import { QuantityTile } from '@/components/common/QuantityTile';
import { TextField } from '@/components/common/TextField';
import { MacroRow } from '@/components/products/MacroRow';
import { strings } from '@/constants/i18n';
import { getOptionalNumberError } from '@/constants/i18n/fieldMessages';
import { formatNumber } from '@/constants/i18n/format';
import type { DraftSummary } from '@/domain/recipeDraft';
import { useFocusRequest } from '@/hooks/useFocusRequest';
import type { RecipeEditor } from '@/hooks/useRecipeEditor';

type CookedWeightCardProps = { editor: RecipeEditor; summary: DraftSummary };

export function CookedWeightCard({ editor, summary }: CookedWeightCardProps) {
  const { draft, submitCount, setFields, getFocusRequestId } = editor;
  const { per100gCooked, cookedGramsPerServing, cookedWeightRule } = summary;
  const inputRef = useFocusRequest(getFocusRequestId('cookedWeightText'));
  const text = strings.recipes.cookedWeight;
  const { gramUnit, kcalUnit } = strings.nutrients;

  return (
    <Card>
      <TextField
        ref={inputRef}
        label={text.label}
        annotation={strings.common.optional}
        hint={text.hint}
        unit={gramUnit}
        isNumeric
        value={draft.cookedWeightText}
        error={getOptionalNumberError(draft.cookedWeightText, cookedWeightRule, gramUnit)}
        submitCount={submitCount}
        onChangeText={(cookedWeightText) =>
          setFields({ cookedWeightText, isCookedWeightConfirmed: true })
        }
      />
      {!draft.isCookedWeightConfirmed && (
        <Notice tone="caution" message={text.outdated}>
          <Button
            label={text.confirm}
            variant="secondary"
            onPress={() => setFields({ isCookedWeightConfirmed: true })}
          />
        </Notice>
      )}
      {per100gCooked && (
        <Row gap="xs" align="stretch">
          <QuantityTile
            label={text.per100g}
            value={formatNumber(per100gCooked.kcal, 0)}
            unit={kcalUnit}
          >
            <MacroRow grams={per100gCooked} />
          </QuantityTile>
          {cookedGramsPerServing !== null && (
            <QuantityTile
              label={text.perServing}
              value={formatNumber(cookedGramsPerServing, 0)}
              unit={gramUnit}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
