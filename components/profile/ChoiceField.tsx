import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { ChoiceCards } from '@/components/common/ChoiceCards';
import { FieldFrame } from '@/components/common/FieldFrame';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { strings } from '@/constants/i18n';
import { ACTIVITY_LEVELS, GOALS, SEXES } from '@/domain/profile';

type ChoiceDefinition<Option extends string | number> = {
  label: string;
  options: readonly Option[];
  optionLabels: Record<Option, string>;
  /** Options with subtitles are drawn as cards instead of segments. */
  optionSubtitles?: Record<Option, string>;
};

type ChoiceFieldProps<Values extends FieldValues, Option extends string | number> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, Option | null>;
  definition: ChoiceDefinition<Option>;
  /** Shown until the pre-filled choice is changed. */
  prefillAnnotation?: string;
};

const { profile } = strings;

export const SEX_CHOICE = { label: profile.sex, options: SEXES, optionLabels: profile.sexes };
export const GOAL_CHOICE = { label: profile.goal, options: GOALS, optionLabels: profile.goals };
export const ACTIVITY_CHOICE = {
  label: profile.activity,
  options: ACTIVITY_LEVELS,
  optionLabels: profile.activityLevels,
  optionSubtitles: profile.activityDescriptions,
};

/** A profile choice bound to react-hook-form. The calculators use the same fields. */
export function ChoiceField<Values extends FieldValues, Option extends string | number>({
  control,
  name,
  definition,
  prefillAnnotation,
}: ChoiceFieldProps<Values, Option>) {
  const {
    field: { value, onChange },
    fieldState: { isDirty },
  } = useController({ control, name });
  const Choices = definition.optionSubtitles ? ChoiceCards : SegmentedControl;
  const isPrefilled = value !== null && !isDirty;

  return (
    <FieldFrame label={definition.label} annotation={isPrefilled ? prefillAnnotation : undefined}>
      <Choices<Option> {...definition} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
