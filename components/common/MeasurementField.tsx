import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { strings } from '@/constants/i18n';
import { getMeasurementError } from '@/constants/i18n/fieldMessages';
import {
  editMeasurementInput,
  usesFeetAndInches,
  type MeasurementInput,
} from '@/domain/measurementInput';
import { getMeasurementUnit } from '@/domain/measurements';
import { useDeferredError } from '@/hooks/useDeferredError';

import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Column, Row } from './Flex';
import { InputWell } from './InputWell';

export type MeasurementFieldProps<Values extends FieldValues> = Pick<
  FieldFrameProps,
  'annotation' | 'hint' | 'style'
> & {
  control: Control<Values>;
  name: FieldPathByValue<Values, MeasurementInput>;
  /** Replaces `annotation` until the pre-filled value is edited. */
  prefillAnnotation?: string;
  autoFocus?: boolean;
  onFocus?: () => void;
};

/** A body measurement in the user's units, bound to react-hook-form. */
export function MeasurementField<Values extends FieldValues>({
  control,
  name,
  annotation,
  prefillAnnotation,
  autoFocus,
  onFocus,
  ...frameProps
}: MeasurementFieldProps<Values>) {
  const {
    field: { ref, value, onChange },
    formState: { submitCount },
  } = useController({ control, name, rules: { validate: getMeasurementError } });
  const input: MeasurementInput = value;
  const error = getMeasurementError(input);
  const { visibleError, startTyping, stopTyping } = useDeferredError(error, false, submitCount);

  const { labels, feetUnit, inchesUnit } = strings.measurements;
  const hasInches = usesFeetAndInches(input.key, input.unitSystem);
  const label = labels[input.key];

  function getInputProps(textName: 'text' | 'inchesText') {
    return {
      label,
      value: input[textName],
      isNumeric: true,
      hasError: visibleError !== undefined,
      onFocus,
      onBlur: stopTyping,
      onChangeText(text: string) {
        startTyping();
        onChange(
          editMeasurementInput(input, textName === 'text' ? { text } : { inchesText: text }),
        );
      },
    };
  }

  return (
    <FieldFrame
      {...frameProps}
      label={label}
      annotation={input.uneditedValue === null ? annotation : prefillAnnotation}
      error={visibleError}
    >
      <Row gap="xs">
        <Column isFlexible>
          <InputWell
            {...getInputProps('text')}
            ref={ref}
            autoFocus={autoFocus}
            unit={hasInches ? feetUnit : getMeasurementUnit(input.key, input.unitSystem)}
          />
        </Column>
        {hasInches && (
          <Column isFlexible>
            <InputWell {...getInputProps('inchesText')} unit={inchesUnit} />
          </Column>
        )}
      </Row>
    </FieldFrame>
  );
}
