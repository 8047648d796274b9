import {
  ACTIVITY_CHOICE,
  ChoiceField,
  GOAL_CHOICE,
  SEX_CHOICE,
} from '@/components/profile/ChoiceField';
import { strings } from '@/constants/i18n';
import { useCalculatorControl } from '@/hooks/useCalculatorForm';

type PrefilledChoiceFieldProps = { name: 'sex' | 'goal' | 'activity' };

export function PrefilledChoiceField({ name }: PrefilledChoiceFieldProps) {
  const fieldProps = {
    control: useCalculatorControl(),
    prefillAnnotation: strings.calculators.fromProfile,
  };
  if (name === 'sex') return <ChoiceField {...fieldProps} name={name} definition={SEX_CHOICE} />;
  if (name === 'goal') return <ChoiceField {...fieldProps} name={name} definition={GOAL_CHOICE} />;
  return <ChoiceField {...fieldProps} name={name} definition={ACTIVITY_CHOICE} />;
}
