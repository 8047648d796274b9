import { IconButton } from '@/components/common/IconButton';
import { TextField, type TextFieldProps } from '@/components/common/TextField';
import { strings } from '@/constants/i18n';
import { getNumberError } from '@/constants/i18n/fieldMessages';
import { LIMITS } from '@/domain/limits';
import { parseNumber } from '@/domain/numberParsing';
import { NUMBER_RULES } from '@/domain/numberRules';

/** A number field with minus and plus steppers. */
export function ServingsField(fieldProps: TextFieldProps) {
  const { value, onChangeText } = fieldProps;
  const servings = parseNumber(value, NUMBER_RULES.servings).value ?? 0;
  const { fewerServings, moreServings } = strings.recipes;

  return (
    <TextField
      {...fieldProps}
      isNumeric
      isCentered
      inputMode="numeric"
      error={getNumberError(value, NUMBER_RULES.servings)}
      leading={
        <IconButton
          icon="remove"
          label={fewerServings}
          disabled={servings <= LIMITS.servings.min}
          onPress={() => onChangeText(String(servings - 1))}
        />
      }
      trailing={
        <IconButton
          icon="add"
          label={moreServings}
          disabled={servings >= LIMITS.servings.max}
          onPress={() => onChangeText(String(servings + 1))}
        />
      }
    />
  );
}
