import { buildEntry, buildProfile } from '../support/builders';
import {
  expect,
  fillFields,
  getButton,
  getRadio,
  getVisibleText,
  openApp,
  pressDialogButton,
  readStoredRecords,
  test,
} from './fixtures';

const BODY_FAT_PATH = '/calculators/body-fat';
const manProfile = buildProfile({ sex: 'male', heightCm: 180 });

test('body fat with a weight shows fat and lean mass', async ({ page }) => {
  await openApp(page, BODY_FAT_PATH, { profile: manProfile });
  await fillFields(page, { Neck: '38', Waist: '85,0', Age: '30', Weight: '80' });
  await expect(page.getByRole('main')).toContainText('Fat mass12.9 kgLean mass67.1 kg');
});

test('body fat explains Obese beside Healthy', async ({ page }) => {
  await openApp(page, BODY_FAT_PATH);
  await getRadio(page, 'Female').click();
  await fillFields(page, { Height: '165', Neck: '33', Waist: '80', Hips: '103', Age: '65' });

  await expect(page.getByTestId('result')).toContainText(/33\.3%.*Obese.*Healthy/);
  await expect(getVisibleText(page, 'The two differ because')).toBeVisible();
});

test('body fat works in feet and inches', async ({ page }) => {
  await openApp(page, BODY_FAT_PATH, { profile: { ...manProfile, unitSystem: 'imperial' } });
  await fillFields(page, { 'Height, ft': '6', 'Height, in': '0', Neck: '15.2', Waist: '40.2' });
  await expect(page.getByTestId('result')).toContainText('26.8%');
});

test('a pre-filled value says which day it is from', async ({ page }) => {
  const entries = [
    buildEntry('2020-03-01', { waistCm: 90 }),
    buildEntry('2020-03-08', { weightKg: 80 }),
  ];
  await openApp(page, BODY_FAT_PATH, { entries });
  await expect(page.getByRole('main')).toContainText(/Waistfrom 1 Mar 2020.*Weightfrom 8 Mar 2020/);
});

test("Save to journal merges into today's entry and leaves an old neck out", async ({ page }) => {
  await page.clock.setFixedTime('2026-04-01T12:00:00');
  const entries = [
    buildEntry('2026-03-01', { neckCm: 38 }),
    buildEntry('2026-04-01', { hipCm: 99 }),
  ];
  await openApp(page, BODY_FAT_PATH, { profile: manProfile, entries });
  await fillFields(page, { Waist: '85' });
  await getButton(page, 'Save to journal').click();
  await pressDialogButton(page, 'Save');
  await pressDialogButton(page, 'Merge');

  await expect
    .poll(() => readStoredRecords(page, 'entries'))
    .toContainEqual({ ...entries[1], waistCm: 85 });
});

test('the calorie floor promises no loss', async ({ page }) => {
  await openApp(page, '/calculators/calories', {
    profile: buildProfile({ sex: 'female', heightCm: 150, activity: 1, goal: 'lose' }),
  });
  await fillFields(page, { Age: '70', Weight: '45' });

  await expect(getVisibleText(page, '1200 kcal is the floor')).toBeVisible();
  await expect(getVisibleText(page, 'Roughly, a week')).toHaveCount(0);
});

for (const path of ['/', '/calculators/bmi']) {
  test(`the banner on ${path} leads to the profile`, async ({ page }) => {
    await openApp(page, path);
    await getButton(page, 'Fill in your profile to pre-fill calculators').click();
    await expect(getButton(page, 'Save profile')).toBeVisible();
  });
}

test('the banner on a calculator opened from the hub leads to the profile', async ({ page }) => {
  await openApp(page, '/');
  await getButton(page, 'BMI').click();
  await getButton(page, 'Fill in your profile').click();
  await expect(getButton(page, 'Save profile')).toBeVisible();
});
