import { useDeferredError } from '@/hooks/useDeferredError';

import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { InputWell, type InputWellProps } from './InputWell';

export type TextFieldProps = FieldFrameProps &
  InputWellProps & {
    value: string;
    onChangeText: (text: string) => void;
    /** The number of attempts to submit the enclosing form. */
    submitCount?: number;
  };

/** A labelled text or number input. Pass the current `error`; the field decides when to show it. */
export function TextField({
  isLabelHidden,
  annotation,
  hint,
  warning,
  error,
  style,
  submitCount = 0,
  onChangeText,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const isBlank = inputProps.value.trim() === '';
  const { visibleError, startTyping, stopTyping } = useDeferredError(error, isBlank, submitCount);
  const frameProps = { label: inputProps.label, isLabelHidden, annotation, hint, warning, style };

  return (
    <FieldFrame {...frameProps} error={visibleError}>
      <InputWell
        {...inputProps}
        hasError={visibleError !== undefined}
        onChangeText={(text) => {
          startTyping();
          onChangeText(text);
        }}
        onBlur={() => {
          stopTyping();
          onBlur?.();
        }}
      />
    </FieldFrame>
  );
}
