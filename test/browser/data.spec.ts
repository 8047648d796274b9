import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';

import { fromEpochDay } from '@/domain/dates';

import { expect, expectNoAxeViolations, getButton, getRadio, openApp, test } from './fixtures';

const BACKUP_TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8');
const BACKUP = JSON.parse(BACKUP_TEXT);
const OVERSIZED_CONTENT = Buffer.alloc(20 * 1024 * 1024 + 1);

async function chooseFile(page, buttonLabel, content) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonLabel).click();
  const file = { name: 'file', mimeType: 'text/plain', buffer: Buffer.from(content) };
  await (await chooser).setFiles(file);
}

async function downloadFile(page, buttonLabel) {
  const download = page.waitForEvent('download');
  await getButton(page, buttonLabel).click();
  return readFileSync(await (await download).path());
}

async function eraseData(page) {
  await getButton(page, 'Erase all data').click();
  await page.getByRole('checkbox').click();
  await getButton(page, 'Erase everything').click();
  await expect.poll(() => readStoredRecords(page)).toEqual([]);
}

/** Omits the usage record, which is not part of a backup. */
async function readStoredRecords(page) {
  const items = await page.evaluate(() => Object.entries(localStorage).sort());
  return items.filter(([key]) => !key.endsWith('/usage')).map(([, json]) => JSON.parse(json).data);
}

async function readStoredDays(page) {
  return (await readStoredRecords(page))
    .filter((record) => 'date' in record)
    .map(({ id, createdAt, ...day }) => day)
    .sort((first, second) => first.date.localeCompare(second.date));
}

async function confirmImport(page, label) {
  await getButton(page, label).click();
  await expect(page.getByText('Your history is in')).toBeVisible();
}

function createDailyCsv(rowCount) {
  const lines = Array.from({ length: rowCount }, (_, index) => `${fromEpochDay(index)},70`);
  return ['Date,Weight (kg)', ...lines].join('\n');
}

test.describe('backup', () => {
  test('backing up, erasing and restoring gives equal data', async ({ page }) => {
    await openApp(page, '/profile', BACKUP);
    const expectedRecords = await readStoredRecords(page);

    const backupFile = await downloadFile(page, 'Back up');
    await eraseData(page);
    await chooseFile(page, 'Restore', backupFile);
    await getButton(page, 'Restore backup').click();

    await expect(page.getByText('Backup restored')).toBeVisible();
    expect(await readStoredRecords(page)).toEqual(expectedRecords);
  });

  test('cancelling the erase dialog keeps the data', async ({ page }) => {
    await openApp(page, '/profile', BACKUP);
    await getButton(page, 'Erase all data').click();
    await expect(getButton(page, 'Erase everything')).toBeDisabled();
    await expect(() => expectNoAxeViolations(page)).toPass();
    await getButton(page, 'Cancel').click();
    expect(await readStoredDays(page)).toHaveLength(2);
  });

  for (const [choice, expectedWeightKg] of [
    ['Keep this device', 75],
    ['Use the backup', 80],
  ]) {
    test(`"${choice}" decides a day that differs`, async ({ page }) => {
      await openApp(page, '/profile', { entries: [{ ...BACKUP.entries[0], weightKg: 75 }] });
      await chooseFile(page, 'Restore', BACKUP_TEXT);
      await expect(page.getByText('1 new · 1 different')).toBeVisible();
      await expect(getRadio(page, 'Keep this device')).toBeChecked();
      await expectNoAxeViolations(page);

      await getRadio(page, choice).click();
      await getButton(page, 'Restore backup').click();
      await expect(page.getByText('Backup restored')).toBeVisible();
      expect((await readStoredDays(page))[0].weightKg).toBe(expectedWeightKg);
    });
  }

  for (const [expectedCause, content] of [
    ['cut off', BACKUP_TEXT.slice(0, 900)],
    ['not a Tapespoon backup', '{"weights":[]}'],
    ['newer version', JSON.stringify({ ...BACKUP, version: 2 })],
    ['The limit is 20 MB', OVERSIZED_CONTENT],
  ]) {
    test(`a refused backup says "${expectedCause}" and changes nothing`, async ({ page }) => {
      await openApp(page, '/profile');
      await chooseFile(page, 'Restore', content);
      await expect(page.getByText(expectedCause)).toBeVisible();
      await expect(() => expectNoAxeViolations(page)).toPass();
      expect(await readStoredRecords(page)).toEqual([]);
    });
  }
});

test.describe('CSV', () => {
  test('an exported journal imports back unchanged', async ({ page }) => {
    await openApp(page, '/profile', BACKUP);
    const expectedDays = await readStoredDays(page);

    const csvFile = await downloadFile(page, 'Export journal');
    await eraseData(page);
    await getButton(page, 'Import history').click();
    await chooseFile(page, 'Choose file', csvFile);
    await confirmImport(page, 'Import 2 entries');

    expect(await readStoredDays(page)).toEqual(expectedDays);
  });

  test('the result screen leads to the journal', async ({ page }) => {
    await openApp(page, '/profile');
    await getButton(page, 'Import history').click();
    await chooseFile(page, 'Choose file', createDailyCsv(1));
    await confirmImport(page, 'Import 1 entry');
    await expectNoAxeViolations(page);
    await getButton(page, 'Open journal').click();
    await expect(page.getByRole('tab', { name: 'Journal', selected: true })).toBeVisible();
  });

  test('days that the journal already has leave nothing to import', async ({ page }) => {
    await openApp(page, '/journal/import', BACKUP);
    await expectNoAxeViolations(page);
    await chooseFile(page, 'Choose file', 'Date,Weight (kg)\n2026-03-01,99');
    await expect(page.getByText('Nothing new to import')).toBeVisible();
    await expect(getButton(page, 'Import')).toBeDisabled();
  });

  test('an ambiguous file is imported only after its questions are answered', async ({ page }) => {
    await openApp(page, '/journal/import');
    await chooseFile(page, 'Choose file', 'Date,Weight\n02/05/2025,200\nsoon,199');
    await getRadio(page, 'Month first').click();
    await expect(getButton(page, 'Import')).toBeDisabled();
    await expectNoAxeViolations(page);

    await getRadio(page, 'Pounds').click();
    await expect(page.getByTestId('skipped-lines')).toContainText('Line 3“soon” is not a date');
    await expectNoAxeViolations(page);
    await confirmImport(page, 'Import 1 entry');
    expect(await readStoredDays(page)).toMatchObject([
      { date: '2025-02-05', weightKg: expect.closeTo(90.718474, 9) },
    ]);
  });

  test('the user assigns columns with unknown names', async ({ page }) => {
    await openApp(page, '/journal/import');
    await chooseFile(page, 'Choose file', 'Datum;Gewicht (kg)\n20.05.2025;71,5');
    await expect(getButton(page, 'Continue')).toBeDisabled();
    for (const [column, role] of [
      ['Datum', 'Date'],
      ['Gewicht', 'Weight'],
    ]) {
      await getButton(page, column).click();
      await expect(() => expectNoAxeViolations(page)).toPass();
      await getRadio(page, role).click();
    }
    await expectNoAxeViolations(page);

    await getButton(page, 'Continue').click();
    await confirmImport(page, 'Import 1 entry');
    expect(await readStoredDays(page)).toMatchObject([{ date: '2025-05-20', weightKg: 71.5 }]);
  });

  test('a file in another encoding asks for CSV UTF-8', async ({ page }) => {
    await openApp(page, '/journal/import');
    await chooseFile(page, 'Choose file', Buffer.from(`Café\n${createDailyCsv(1)}`, 'latin1'));
    await expect(page.getByRole('alert')).toContainText('save it as “CSV UTF-8”');
    await expectNoAxeViolations(page);
  });

  test('10,000 rows show progress and are all saved', async ({ page }) => {
    await openApp(page, '/journal/import');
    await page.evaluate(() => {
      window.progressValues = new Set();
      new MutationObserver(([{ target }]) =>
        window.progressValues.add(target.ariaValueNow),
      ).observe(document.body, { subtree: true, attributeFilter: ['aria-valuenow'] });
    });
    await chooseFile(page, 'Choose file', createDailyCsv(10_000));
    await confirmImport(page, 'Import 10,000 entries');

    expect(await page.evaluate(() => window.progressValues.size)).toBeGreaterThan(10);
    expect(await page.evaluate(() => localStorage.length)).toBe(10_000);
  });

  test('an import that a full disk interrupts is completed by a second one', async ({ page }) => {
    await openApp(page, '/journal/import');
    await page.evaluate(() => {
      const { setItem } = Storage.prototype;
      Storage.prototype.setItem = function (key, value) {
        if (this.length >= 4) throw new DOMException('Storage is full', 'QuotaExceededError');
        setItem.call(this, key, value);
      };
    });
    await chooseFile(page, 'Choose file', createDailyCsv(10));
    await getButton(page, 'Import 10 entries').click();
    await expect(page.getByText('Not everything is saved yet')).toBeVisible();

    await page.reload();
    await chooseFile(page, 'Choose file', createDailyCsv(10));
    await confirmImport(page, 'Import 6 entries');
    expect(await readStoredDays(page)).toHaveLength(10);
  });
});
