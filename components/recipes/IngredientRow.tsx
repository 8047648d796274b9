import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { FieldError } from '@/components/common/FieldError';
import { Column, Row } from '@/components/common/Flex';
import { IconButton } from '@/components/common/IconButton';
import { InputWell } from '@/components/common/InputWell';
import { PortionChips } from '@/components/products/PortionChips';
import { strings } from '@/constants/i18n';
import { getNumberError } from '@/constants/i18n/fieldMessages';
import { formatNutrient } from '@/constants/i18n/format';
import { space } from '@/constants/theme';
import { removeRow, revertRows, setRowGrams } from '@/domain/draftEdits';
import { NUMBER_RULES } from '@/domain/numberRules';
import { calculateAmounts } from '@/domain/nutrients';
import type { DraftRow } from '@/domain/recipe';
import { parseRowGrams } from '@/domain/recipeDraft';
import { getSnapshotStatus } from '@/domain/snapshotStatus';
import { useDeferredError } from '@/hooks/useDeferredError';
import { useFocusRequest } from '@/hooks/useFocusRequest';
import type { DraftUpdater } from '@/hooks/useRecipeDraft';
import { useToast } from '@/hooks/useToast';
import { playLightHaptic } from '@/services/haptics';
import { useAppStore } from '@/store/useAppStore';

type IngredientRowProps = {
  recipeId: string;
  row: DraftRow;
  /** The row that was focused last shows its portions. */
  isActive: boolean;
  focusRequestId: number | null;
  submitCount: number;
  updateDraft: DraftUpdater;
  onActivate: (rowId: string) => void;
};

export const IngredientRow = memo(function IngredientRow(props: IngredientRowProps) {
  const { recipeId, row, isActive, focusRequestId, submitCount, updateDraft, onActivate } = props;
  const { rowId, snapshot, gramsText } = row;
  const inputRef = useFocusRequest(focusRequestId);
  const status = getSnapshotStatus(
    row,
    useAppStore((state) => state.products),
  );
  const { showToast } = useToast();
  const text = strings.recipes;
  const { gramUnit } = strings.nutrients;
  const grams = parseRowGrams(row);
  const error = getNumberError(gramsText, NUMBER_RULES.grams, gramUnit);
  const { visibleError, startTyping, stopTyping } = useDeferredError(
    error,
    gramsText === '',
    submitCount,
  );
  const changeGrams = (nextText: string) =>
    updateDraft((draft) => setRowGrams(draft, row, nextText));

  function removeIngredient() {
    const previousDraft = updateDraft((draft) => removeRow(draft, rowId));
    void playLightHaptic();
    showToast({
      message: text.rowRemoved,
      onUndo: () => updateDraft((draft) => revertRows(draft, previousDraft, [rowId])),
    });
  }

  return (
    <Column role="listitem" gap="xs" style={styles.row}>
      <Row>
        <AppText variant="label" style={styles.name}>
          {snapshot.name}
        </AppText>
        <AppText variant="caption" color={grams === null ? 'caution' : 'textSoft'}>
          {grams === null
            ? text.rowLeftOut
            : formatNutrient('kcal', calculateAmounts(snapshot, grams).kcal)}
        </AppText>
      </Row>
      {status !== 'current' && (
        <Row>
          <Badge label={text.rowStatuses[status]} tone="caution" />
        </Row>
      )}
      {/* Above the field, where the keyboard and the totals bar cannot cover it. */}
      {visibleError !== undefined && <FieldError message={visibleError} />}
      <Row gap="xxs">
        <Column isFlexible>
          <InputWell
            ref={inputRef}
            label={text.amountOf(snapshot.name)}
            isNumeric
            unit={gramUnit}
            value={gramsText}
            hasError={visibleError !== undefined}
            onChangeText={(nextText) => {
              startTyping();
              changeGrams(nextText);
            }}
            onFocus={() => onActivate(rowId)}
            onBlur={stopTyping}
          />
        </Column>
        <Button
          label={text.swap}
          aria-label={text.swapRow(snapshot.name)}
          icon="swap-horizontal"
          variant="text"

          onPress={() =>
            router.navigate({ pathname: '/substitute', params: { recipe: recipeId, row: rowId } })
          }
        />
        <IconButton
          icon="close"
          label={text.removeRow(snapshot.name)}

          onPress={removeIngredient}
        />
      </Row>
      {isActive && <PortionChips usdaNumber={snapshot.usdaNumber} onPick={changeGrams} />}
    </Column>
  );
});

const styles = StyleSheet.create({ row: { marginBottom: space.md }, name: { flex: 1 } });
