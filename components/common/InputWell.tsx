import { useContext, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, fonts, sizes, space, textStyles } from '@/constants/theme';

import { AppText, MaxFontScaleContext } from './AppText';
import { getWellStyle } from './FieldFrame';
import { getSelectOnFocusProps } from './platformInput';

export type InputWellProps = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  ref?: Ref<TextInput>;
  label: string;
  unit?: string;
  isNumeric?: boolean;
  isCentered?: boolean;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  onFocus?: () => void;
  onBlur?: () => void;
};

// iOS's decimal keypad has no return key. With "done", React Native adds a Done bar above it.
const NUMERIC_INPUT_PROPS: TextInputProps = {
  inputMode: 'decimal',
  enterKeyHint: 'done',
  autoCorrect: false,
};

export function InputWell({
  label,
  unit,
  isNumeric = false,
  isCentered = false,
  hasError = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: InputWellProps) {
  const [isFocused, setIsFocused] = useState(false);
  const maxFontScale = useContext(MaxFontScaleContext);

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  return (
    <View style={getWellStyle(isFocused, hasError)}>
      {leading}
      <TextInput
        aria-label={unit === undefined ? label : `${label}, ${unit}`}
        aria-invalid={hasError}
        autoComplete="off"
        keyboardAppearance="dark"
        // iOS scrolls a multiline input above the keyboard only if the input does not scroll itself.
        scrollEnabled={!inputProps.multiline}
        maxFontSizeMultiplier={maxFontScale}
        placeholderTextColor={colors.textFaint}
        selectionColor={colors.accent}
        style={[
          styles.input,
          isNumeric && styles.numeric,
          isCentered && styles.centered,
          inputProps.multiline && styles.multiline,
        ]}
        onFocus={handleFocus}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        {...(isNumeric && { ...NUMERIC_INPUT_PROPS, ...getSelectOnFocusProps(handleFocus) })}
        {...inputProps}
      />
      {unit !== undefined && (
        <AppText aria-hidden variant="caption" color="textFaint" style={styles.unit}>
          {unit}
        </AppText>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    ...textStyles.input,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    color: colors.text,
    // The well's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  numeric: { fontFamily: fonts.bold, paddingRight: space.xxs },
  centered: { textAlign: 'center' },
  multiline: {
    ...textStyles.multilineInput,
    minHeight: 2 * sizes.field,
    paddingVertical: space.sm,
    verticalAlign: 'top',
  },
  unit: { paddingRight: space.sm },
});
