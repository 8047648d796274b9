import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Column, Row } from '@/components/common/Flex';
import { IconButton } from '@/components/common/IconButton';
import { PickerButton } from '@/components/common/PickerButton';
import { TextField } from '@/components/common/TextField';
import { PortionChips } from '@/components/products/PortionChips';
import { strings } from '@/constants/i18n';
import { space } from '@/constants/theme';
import type { FoodPair } from '@/domain/substitution';
import type { SwapForm } from '@/hooks/useSwapForm';

import { BasisField } from './BasisField';

type SwapFieldsProps = { form: SwapForm; onOpenPicker: (side: keyof FoodPair) => void };

export function SwapFields({ form, onOpenPicker }: SwapFieldsProps) {
  const { original, pair, rowGrams, isOriginalFixed } = form;
  const text = strings.substitute;

  function getPickerProps(side: keyof FoodPair) {
    const name = form[side]?.snapshot.name;
    return {
      label: text.sides[side],
      text: name ?? text.chooseFood,
      isEmpty: !name,
      onPress: () => onOpenPicker(side),
    };
  }

  return (
    <Card>
      <Column gap="xs">
        {isOriginalFixed ? (
          <View>
            <AppText variant="subheading">{original?.snapshot.name}</AppText>
            {rowGrams !== null && (
              <AppText variant="caption" color="textSoft">
                {text.rowAmount(rowGrams)}
              </AppText>
            )}
          </View>
        ) : (
          <PickerButton {...getPickerProps('original')} />
        )}
        <TextField
          label={text.amount}
          isLabelHidden
          leading={
            <AppText aria-hidden variant="caption" color="textSoft" style={styles.amountLabel}>
              {text.amount}
            </AppText>
          }
          unit={strings.nutrients.gramUnit}
          isNumeric
          value={form.amountText}
          error={form.amountError}
          onChangeText={form.setAmountText}
        />
        <PortionChips
          usdaNumber={original?.snapshot.usdaNumber ?? null}
          onPick={form.setAmountText}
        />
      </Column>
      <Row gap="xs">
        <PickerButton {...getPickerProps('replacement')} style={styles.replacement} />
        {pair && !isOriginalFixed && (
          <IconButton
            icon="swap-vertical"
            label={text.reverse}
            isFilled
            onPress={form.reverseFoods}
          />
        )}
      </Row>
      <BasisField form={form} />
    </Card>
  );
}

const styles = StyleSheet.create({
  amountLabel: { paddingLeft: space.sm },
  replacement: { flex: 1 },
});
