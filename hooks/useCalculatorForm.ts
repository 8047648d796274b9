import { useForm, useFormContext, useWatch } from 'react-hook-form';

import type { BodyValues, CalculatorMeasurementKey } from '@/domain/bodyValues';
import type { IsoDate } from '@/domain/dates';
import { findLatestEntryWith } from '@/domain/journalEntry';
import {
  createMeasurementInput,
  parseMeasurementInput,
  type MeasurementInput,
} from '@/domain/measurementInput';
import { parseNumber } from '@/domain/numberParsing';
import { NUMBER_RULES } from '@/domain/numberRules';
import { selectEntriesNewestFirst, selectUnitSystem } from '@/store/selectors';
import { useAppStore } from '@/store/useAppStore';

import { useLatestBodyValues } from './useLatestBodyValues';

export type CalculatorFieldKey = CalculatorMeasurementKey | 'heightCm';

export type CalculatorFormValues = Pick<BodyValues, 'sex' | 'activity' | 'goal'> &
  Record<CalculatorFieldKey, MeasurementInput> & { ageText: string };

/** The form that all four calculators share, pre-filled from the profile and the journal. */
export function useCalculatorForm() {
  const latestValues = useLatestBodyValues();
  const unitSystem = useAppStore(selectUnitSystem);
  const createInput = (key: CalculatorFieldKey) =>
    createMeasurementInput(key, latestValues[key], unitSystem);

  return useForm<CalculatorFormValues>({
    defaultValues: {
      sex: latestValues.sex,
      activity: latestValues.activity,
      goal: latestValues.goal,
      ageText: String(latestValues.ageYears ?? ''),
      heightCm: createInput('heightCm'),
      weightKg: createInput('weightKg'),
      neckCm: createInput('neckCm'),
      waistCm: createInput('waistCm'),
      hipCm: createInput('hipCm'),
    },
  });
}

export function useCalculatorControl() {
  return useFormContext<CalculatorFormValues>().control;
}

function parseFormValues(values: CalculatorFormValues): BodyValues {
  const parseInput = (key: CalculatorFieldKey) => parseMeasurementInput(values[key]).value;
  return {
    sex: values.sex,
    activity: values.activity,
    goal: values.goal,
    ageYears: parseNumber(values.ageText, NUMBER_RULES.ageYears).value,
    heightCm: parseInput('heightCm'),
    weightKg: parseInput('weightKg'),
    neckCm: parseInput('neckCm'),
    waistCm: parseInput('waistCm'),
    hipCm: parseInput('hipCm'),
  };
}

/** The parsed form. The caller renders again whenever a value changes. */
export function useCalculatorValues(): BodyValues {
  return useWatch({ control: useCalculatorControl(), compute: parseFormValues });
}

function listFilledKeys({
  ageText,
  heightCm,
  weightKg,
  neckCm,
  waistCm,
  hipCm,
}: CalculatorFormValues): string[] {
  const keys = [heightCm, weightKg, neckCm, waistCm, hipCm]
    .filter(({ text }) => text !== '')
    .map(({ key }) => key);
  return ageText === '' ? keys : [...keys, 'ageYears'];
}

/** The keys of BodyValues whose field holds text, whether valid or not. */
export function useFilledInputKeys(): string[] {
  return useWatch({ control: useCalculatorControl(), compute: listFilledKeys });
}

/** Returns a function that gives the date of the entry that a measurement is pre-filled from. */
export function usePrefillDates(): (key: CalculatorMeasurementKey) => IsoDate | undefined {
  const entries = useAppStore(selectEntriesNewestFirst);
  return (key) => findLatestEntryWith(key, entries)?.date;
}
