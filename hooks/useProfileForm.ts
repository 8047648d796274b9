import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { strings } from '@/constants/i18n';
import {
  createMeasurementInput,
  parseMeasurementInput,
  type MeasurementInput,
} from '@/domain/measurementInput';
import type { Profile } from '@/domain/profile';
import { useAppStore } from '@/store/useAppStore';

import { useWriteFeedback } from './useToast';

/** The chosen unit system is `height.unitSystem`. */
export type ProfileFormValues = Pick<Profile, 'sex' | 'activity' | 'goal'> & {
  birthDate: string;
  height: MeasurementInput;
};

function createFormValues(profile: Profile | null): ProfileFormValues {
  const unitSystem = profile?.unitSystem ?? 'metric';
  return {
    sex: profile?.sex ?? null,
    birthDate: profile?.birthDate ?? '',
    height: createMeasurementInput('heightCm', profile?.heightCm ?? null, unitSystem),
    activity: profile?.activity ?? null,
    goal: profile?.goal ?? null,
  };
}

export function useProfileForm(onInvalid: () => void) {
  const profile = useAppStore((state) => state.profile);
  const saveProfile = useAppStore((state) => state.saveProfile);
  const acknowledgeWrite = useWriteFeedback();
  const form = useForm({ defaultValues: createFormValues(profile) });
  const { formState, handleSubmit, reset } = form;

  // The tab stays mounted while a restore, an erase or another browser tab replaces the profile.
  useEffect(() => reset(createFormValues(profile)), [profile, reset]);

  function saveValues({ birthDate, height, ...choices }: ProfileFormValues) {
    Keyboard.dismiss();
    const write = saveProfile({
      ...choices,
      birthDate: birthDate === '' ? null : birthDate,
      heightCm: parseMeasurementInput(height).value,
      unitSystem: height.unitSystem,
    });
    return acknowledgeWrite(write, { message: strings.profile.saved });
  }

  return { form, isDirty: formState.isDirty, submitProfile: handleSubmit(saveValues, onInvalid) };
}
