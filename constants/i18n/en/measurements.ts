import type { CircumferenceKey, MeasurementKey } from '@/domain/measurements';
import type { Sex } from '@/domain/profile';

export const measurements = {
  labels: {
    heightCm: 'Height',
    weightKg: 'Weight',
    neckCm: 'Neck',
    chestCm: 'Chest',
    armCm: 'Arm',
    waistCm: 'Waist',
    hipCm: 'Hips',
    thighCm: 'Thigh',
    calfCm: 'Calf',
  } satisfies Record<MeasurementKey, string>,
  sites: {
    neckCm: 'Just below the larynx',
    chestCm: 'At the fullest point, arms down',
    armCm: 'Halfway from shoulder to elbow',
    waistCm: 'Men at the navel, women at the narrowest point',
    hipCm: 'At the widest point',
    thighCm: 'Just below the buttock',
    calfCm: 'At the thickest point, standing',
  } satisfies Record<CircumferenceKey, string>,
  waistSites: {
    male: 'At the navel',
    female: 'At the narrowest point',
  } satisfies Record<Sex, string>,
  tapeTitle: 'Tape measurements',
  tapeTip: 'Keep the tape level and snug on bare skin, and read it as you breathe out.',
  figure: 'A figure showing where to place the tape',
  figureWithSite: (label: string, site: string) =>
    `A figure with the tape on the ${label.toLowerCase()}: ${site.toLowerCase()}`,
  feetUnit: 'ft',
  inchesUnit: 'in',
  feetAndInches: ({ feet, inches }: { feet: number; inches: number }) => `${feet} ft ${inches} in`,
  feetAndInchesError: (min: string, max: string) =>
    `Enter whole feet and under 12 inches, from ${min} to ${max}`,
};
