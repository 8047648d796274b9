import { useState, type CSSProperties } from 'react';
import { View } from 'react-native';

import { colors, space, textStyles } from '@/constants/theme';
import { useDeferredError } from '@/hooks/useDeferredError';

import type { DateFieldProps } from './DateField';
import { FieldFrame, getWellStyle } from './FieldFrame';

// A date input reports "" for a partly typed date, which must not pass as an empty field.
const INCOMPLETE_DATE = 'incomplete';

function readInputValue(input: HTMLInputElement): string {
  return input.validity.badInput ? INCOMPLETE_DATE : input.value;
}

export function DateField({
  value,
  minDate,
  maxDate,
  error,
  submitCount,
  onChange,
  ...frameProps
}: DateFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const { visibleError, startTyping, stopTyping } = useDeferredError(error, false, submitCount);

  return (
    <FieldFrame {...frameProps} error={visibleError}>
      <View style={getWellStyle(isFocused, visibleError !== undefined)}>
        <input
          type="date"
          aria-label={frameProps.label}
          aria-invalid={visibleError !== undefined}
          value={value === INCOMPLETE_DATE ? '' : value}
          min={minDate}
          max={maxDate}
          style={inputStyle}
          onFocus={() => setIsFocused(true)}
          onChange={({ target }) => {
            startTyping();
            onChange(readInputValue(target));
          }}
          onBlur={({ target }) => {
            setIsFocused(false);
            stopTyping();
            onChange(readInputValue(target));
          }}
        />
      </View>
    </FieldFrame>
  );
}

const inputStyle: CSSProperties = {
  ...textStyles.input,
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  paddingInline: space.sm,
  border: 'none',
  outline: 'none',
  background: colors.transparent,
  color: colors.text,
  colorScheme: 'dark',
};
