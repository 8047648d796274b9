import { buildEntry } from '../support/builders';
import {
  expect,
  fillFields,
  getButton,
  getVisibleText,
  openApp,
  readStoredRecords,
  test,
} from './fixtures';

async function saveEntry(page, date) {
  await fillFields(page, { Date: date, Weight: '80' });
  await getButton(page, 'Save').click();
}

async function openEntryFormInTwoTabs(page) {
  await openApp(page, '/journal/new');
  const otherPage = await page.context().newPage();
  await openApp(otherPage, '/journal');
  await getButton(otherPage, 'New entry').click();
  return otherPage;
}

test("two tabs keep each other's entries", async ({ page }) => {
  const otherPage = await openEntryFormInTwoTabs(page);
  await saveEntry(page, '2026-03-01');
  await saveEntry(otherPage, '2026-03-02');
  await expect(page.getByTestId(/^entry-/)).toHaveCount(2);
});

test('a date taken in another tab offers a merge', async ({ page }) => {
  const otherPage = await openEntryFormInTwoTabs(page);
  await saveEntry(page, '2026-03-01');
  await expect(otherPage.getByTestId('entry-2026-03-01')).toBeAttached();
  await saveEntry(otherPage, '2026-03-01');
  await expect(getButton(otherPage, 'Merge')).toBeVisible();
});

test('a write to a full storage is shown and succeeds on Retry', async ({ page }) => {
  await openApp(page, '/journal/new');
  await page.evaluate(() => {
    for (let length = 2 ** 23; length >= 1; length /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(length));
      } catch {
        // The quota is exceeded, so the next iteration tries half the length.
      }
    }
  });
  await saveEntry(page, '2026-03-01');
  await expect(page.getByRole('alert')).toContainText('could not be saved');

  await page.evaluate(() => localStorage.removeItem('filler'));
  await getButton(page, 'Retry').click();
  await expect.poll(() => readStoredRecords(page, 'entries')).toHaveLength(1);
});

test('a damaged record is reported while the rest opens', async ({ page }) => {
  await openApp(
    page,
    '/journal',
    { entries: [buildEntry('2026-03-01', { weightKg: 80 })] },
    { 'tapespoon/profile': '{' },
  );
  await expect(getVisibleText(page, '1 saved item could not be read')).toBeVisible();
  await expect(page.getByTestId('entry-2026-03-01')).toBeVisible();
});

test('the first save asks the browser for persistent storage', async ({ page }) => {
  await openApp(page, '/journal/new');
  await page.evaluate(() => {
    navigator.storage.persist = async () => (window.hasRequestedPersistence = true);
  });
  await saveEntry(page, '2026-03-01');
  await expect.poll(() => page.evaluate(() => window.hasRequestedPersistence)).toBe(true);
});
