import { buildEntry, buildProfile } from '../support/builders';
import { expect, openApp, test } from './fixtures';

// A browser has no system text scale. This is the room that text at 150% has on a 390-point phone.
test.use({ viewport: { width: 260, height: 563 } });

const records = {
  profile: buildProfile(),
  entries: [
    buildEntry('2026-03-01', { weightKg: 102.5 }),
    buildEntry('2026-04-01', { weightKg: 100.5 }),
  ],
};

function countLines(element) {
  return Math.round(element.clientHeight / parseFloat(getComputedStyle(element).lineHeight));
}

for (const [path, text] of [
  ['/', 'Calories'],
  ['/products/new', 'Carbohydrate'],
  ['/journal/compare', '102.5 kg'],
]) {
  test(`"${text}" stays on one line at ${path}`, async ({ page }) => {
    await openApp(page, path, records);
    const label = page.getByText(text, { exact: true }).filter({ visible: true });
    expect(await label.evaluate(countLines)).toBe(1);
  });
}
