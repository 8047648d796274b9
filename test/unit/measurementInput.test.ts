import * as fc from 'fast-check';

import {
  changeInputUnitSystem,
  createMeasurementInput,
  editMeasurementInput,
  parseMeasurementInput,
} from '@/domain/measurementInput';
import { getDisplayRange } from '@/domain/measurements';

function parseTypedText(key, unitSystem, text, inchesText = '') {
  return parseMeasurementInput({ key, unitSystem, text, inchesText, uneditedValue: null });
}

test('233 lb is stored as unrounded kilograms', () => {
  expect(parseTypedText('weightKg', 'imperial', '233').value).toBeCloseTo(105.68702221, 8);
});

test('a weight typed in pounds reopens as the same text', () => {
  fc.assert(
    fc.property(fc.integer({ min: 4410, max: 88180 }), (hundredths) => {
      const text = String(hundredths / 100);
      const { value } = parseTypedText('weightKg', 'imperial', text);
      expect(createMeasurementInput('weightKg', value, 'imperial').text).toBe(text);
    }),
    { examples: [[23300]] },
  );
});

test('an unedited value does not drift through a change of units', () => {
  const input = changeInputUnitSystem(
    createMeasurementInput('heightCm', 170, 'metric'),
    'imperial',
  );
  expect(parseMeasurementInput(input).value).toBe(170);
});

test('an edit replaces the stored value', () => {
  const input = editMeasurementInput(createMeasurementInput('weightKg', 80, 'metric'), {
    text: '72,5',
  });
  expect(parseMeasurementInput(input).value).toBe(72.5);
});

test.each([
  [170, '5', '6.9'],
  [182.88, '6', '0'],
  [182.8, '6', '0'],
])('%p cm is shown as %s ft %s in', (heightCm, text, inchesText) => {
  expect(createMeasurementInput('heightCm', heightCm, 'imperial')).toMatchObject({
    text,
    inchesText,
  });
});

test.each([
  ['6', ''],
  ['6', '0'],
  ['', '72'],
])('%p ft %p in is 182.88 cm', (feetText, inchesText) => {
  expect(parseTypedText('heightCm', 'imperial', feetText, inchesText).value).toBeCloseTo(182.88);
});

test.each([
  ['5.9', '', 'notInteger'],
  ['5', '12', 'outOfRange'],
  ['5', 'x', 'malformed'],
  ['', '', 'empty'],
])('%p ft %p in is rejected as %s', (feetText, inchesText, expected) => {
  expect(parseTypedText('heightCm', 'imperial', feetText, inchesText).error).toBe(expected);
});

test.each([
  ['weightKg', '19.9'],
  ['weightKg', '400.1'],
  ['heightCm', '99.9'],
  ['heightCm', '250.1'],
  ['waistCm', '9.9'],
  ['waistCm', '250.1'],
])('%s rejects %s', (key, text) => {
  expect(parseTypedText(key, 'metric', text).error).toBe('outOfRange');
});

test('the range stated in pounds lies inside 20 to 400 kg', () => {
  expect(getDisplayRange('weightKg', 'imperial')).toEqual({ min: 44.1, max: 881.8 });
});
