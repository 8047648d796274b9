import { buildEntry, buildProfile } from '../support/builders';
import {
  expect,
  fillFields,
  getButton,
  getField,
  getRadio,
  getVisibleText,
  openApp,
  pressBrowserBack,
  pressDialogButton,
  readStoredRecords,
  swipeLeft,
  test,
} from './fixtures';

const marchEntry = buildEntry('2026-03-01', { weightKg: 80, waistCm: 90, note: 'Morning' });
const aprilEntry = buildEntry('2026-04-01', { weightKg: 82, waistCm: 91 });
const mayEntry = buildEntry('2026-05-01', { weightKg: 83, note: 'Evening' });
const entries = [marchEntry, aprilEntry, mayEntry];

test('233 lb is logged in two taps and reopens as 233', async ({ page }) => {
  await openApp(page, '/journal', { profile: buildProfile({ unitSystem: 'imperial' }) });
  await getButton(page, 'New entry').click();
  await expect(getField(page, 'Weight')).toBeFocused();
  await page.keyboard.type('233');
  await getButton(page, 'Save').click();
  await page.getByTestId(/^entry-/).click();

  await expect(getField(page, 'Weight, lb')).toHaveValue('233');
});

test('an entry needs a measurement', async ({ page }) => {
  await openApp(page, '/journal/new');
  await fillFields(page, { Note: 'Only words' });
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter at least one measurement.');
});

test('a future date is refused', async ({ page }) => {
  await openApp(page, '/journal/new');
  await fillFields(page, { Date: '2999-01-01', Weight: '80' });
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('future');
});

test('moving an entry onto a taken date merges the two', async ({ page }) => {
  await openApp(page, `/journal/${mayEntry.id}`, { entries: [marchEntry, mayEntry] });
  await fillFields(page, { Date: '2026-03-01' });
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('80 kg → 83 kg');
  await pressDialogButton(page, 'Merge');

  await expect
    .poll(() => readStoredRecords(page, 'entries'))
    .toEqual([{ ...marchEntry, weightKg: 83, note: 'Morning\nEvening' }]);
});

test('a swipe reveals Delete without opening the entry', async ({ page }) => {
  await openApp(page, '/journal', { entries: [marchEntry] });
  await swipeLeft(page.getByTestId('entry-2026-03-01'));
  await getButton(page, 'Delete the entry for 1 March').click();
  await expect(getVisibleText(page, 'Start with today')).toBeVisible();
});

test("the browser's back button asks before discarding an entry", async ({ page }) => {
  await openApp(page, '/journal');
  await getButton(page, 'New entry').click();
  await fillFields(page, { Weight: '80' });
  pressBrowserBack(page);
  await pressDialogButton(page, 'Keep editing');
  await expect(getField(page, 'Weight')).toHaveValue('80');
});

test('an entry saved for 1 March in Los Angeles is 1 March in Auckland', async ({
  page,
  context,
}) => {
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });
  await page.clock.setFixedTime('2026-03-01T22:00:00-08:00');
  await openApp(page, '/journal/new');
  await fillFields(page, { Weight: '80' });
  await getButton(page, 'Save').click();

  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Auckland' });
  await page.goto('/journal');
  await expect(page.getByTestId('entry-2026-03-01')).toContainText('1 March 2026');
});

test.describe('Compare', () => {
  test('one tap selects the first and latest entries with tape measurements', async ({ page }) => {
    await openApp(page, '/journal/compare', { entries });
    await getButton(page, 'First and latest with tape').click();
    await expect(getVisibleText(page, '31 days between')).toBeVisible();
  });

  test('differences run from the earlier date whichever is picked first', async ({ page }) => {
    await openApp(page, '/journal/compare', { entries });
    await getButton(page, 'First and latest with tape').click();
    await getButton(page, 'From').click();
    await getRadio(page, '1 May').click();
    await expect(page.getByTestId('comparison-weightKg')).toContainText('82 kg83 kg+1 kg');
  });

  test('an increase is toward a goal to gain', async ({ page }) => {
    await openApp(page, '/journal/compare', { entries, profile: buildProfile({ goal: 'gain' }) });
    await expect(page.getByTestId('comparison-weightKg')).toContainText('+3 kgToward your goal');
  });

  test('one entry asks for another', async ({ page }) => {
    await openApp(page, '/journal/compare', { entries: [marchEntry] });
    await expect(getVisibleText(page, 'Add another entry to compare')).toBeVisible();
  });
});
