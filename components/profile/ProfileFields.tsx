import { useWatch, type UseFormReturn } from 'react-hook-form';

import { Card } from '@/components/common/Card';
import { FieldFrame } from '@/components/common/FieldFrame';
import { MeasurementField } from '@/components/common/MeasurementField';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { strings } from '@/constants/i18n';
import { changeInputUnitSystem } from '@/domain/measurementInput';
import { UNIT_SYSTEMS, type UnitSystem } from '@/domain/units';
import type { ProfileFormValues } from '@/hooks/useProfileForm';

import { BirthDateField } from './BirthDateField';
import { ACTIVITY_CHOICE, ChoiceField, GOAL_CHOICE, SEX_CHOICE } from './ChoiceField';

type ProfileFieldsProps = { form: UseFormReturn<ProfileFormValues> };

export function ProfileFields({ form: { control, setValue } }: ProfileFieldsProps) {
  const height = useWatch({ control, name: 'height' });
  const { units, unitHints, unitSystems } = strings.profile;

  function changeUnitSystem(unitSystem: UnitSystem) {
    setValue('height', changeInputUnitSystem(height, unitSystem), { shouldDirty: true });
  }

  return (
    <>
      <Card>
        <ChoiceField control={control} name="sex" definition={SEX_CHOICE} />
        <BirthDateField control={control} />
        <MeasurementField control={control} name="height" />
        <FieldFrame label={units} hint={unitHints[height.unitSystem]}>
          <SegmentedControl
            label={units}
            options={UNIT_SYSTEMS}
            optionLabels={unitSystems}
            value={height.unitSystem}
            onChange={changeUnitSystem}
          />
        </FieldFrame>
      </Card>
      <Card>
        <ChoiceField control={control} name="goal" definition={GOAL_CHOICE} />
        <ChoiceField control={control} name="activity" definition={ACTIVITY_CHOICE} />
      </Card>
    </>
  );
}
