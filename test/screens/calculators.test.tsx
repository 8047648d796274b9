import { fireEvent, screen } from 'expo-router/testing-library';

import { buildEntry, buildProfile, getBirthDateForAge } from '../support/builders';
import { fillFields, getField, pressControl, renderApp } from '../support/renderApp';

const manProfile = buildProfile({ sex: 'male', heightCm: 180, birthDate: getBirthDateForAge(30) });

describe('body fat', () => {
  async function renderBodyFat(fields) {
    await renderApp('/calculators/body-fat', { profile: manProfile });
    await fillFields(fields);
  }

  test('shows the number with its categories for sex and age', async () => {
    await renderBodyFat({ Neck: '38', Waist: '85' });
    expect(screen.getByTestId('result')).toHaveTextContent(/16\.1%For menFitnessFor age 30Healthy/);
  });

  test('drops the result as soon as an input becomes invalid', async () => {
    await renderBodyFat({ Neck: '38', Waist: '85' });
    await fillFields({ Waist: '85x' });
    expect(screen.getByTestId('result')).toHaveTextContent(/check your waist to see the result\.$/);
  });

  test('shows a field error only after the field is left', async () => {
    await renderBodyFat({ Waist: '8' });
    expect(screen.queryByRole('alert')).toBeNull();

    fireEvent(getField('Waist'), 'blur');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 10 to 250 cm');
  });

  test.each([
    ['Male', 'at the navel'],
    ['Female', 'at the narrowest point'],
  ])('the figure for %s puts the waist tape %s', async (sex, site) => {
    await renderApp('/calculators/body-fat');
    await pressControl(sex, 'radio');
    fireEvent(getField('Waist'), 'focus');
    expect(screen.getByLabelText(`A figure with the tape on the waist: ${site}`)).toBeOnTheScreen();
  });

  test('a value pre-filled from an earlier day starts unticked for the journal', async () => {
    await renderApp('/calculators/body-fat', {
      profile: manProfile,
      entries: [buildEntry('2020-03-01', { neckCm: 38 })],
    });
    await fillFields({ Waist: '85' });
    await pressControl('Save to journal');

    expect(screen.getByRole('checkbox', { name: /^Neck/ })).not.toBeChecked();
    expect(screen.getByRole('checkbox', { name: /^Waist/ })).toBeChecked();
  });
});

test('BMI at 16 is labelled with the WHO 2007 reference', async () => {
  await renderApp('/calculators/bmi', {
    profile: { ...manProfile, birthDate: getBirthDateForAge(16) },
  });
  await fillFields({ Weight: '78' });
  expect(screen.getByTestId('result')).toHaveTextContent(/24\.1OverweightWHO 2007, age 16/);
});

test('a minor who wants to lose weight is referred to a doctor', async () => {
  await renderApp('/calculators/calories', {
    profile: { ...manProfile, activity: 2, goal: 'lose' },
  });
  await fillFields({ Age: '17', Weight: '80' });
  expect(screen.getByText(/plan weight loss with a doctor/)).toBeOnTheScreen();
});

test('a hub card shows the result of the stored data', async () => {
  await renderApp('/', {
    profile: manProfile,
    entries: [buildEntry('2020-03-01', { waistCm: 95, hipCm: 100 })],
  });
  expect(screen.getByRole('button', { name: /^WHR/ })).toHaveTextContent(/0\.95High risk/);
});
