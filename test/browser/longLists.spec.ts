import { createSampleEntries } from '@/dev/sampleData';

import { buildProduct, buildRecipe } from '../support/builders';
import { expect, openApp, test } from './fixtures';

const ITEM_COUNT = 200;
// Two screens of 700 points hold fewer rows than this, since a row is at least 44 points high.
const MAX_MOUNTED_ROW_COUNT = 32;
// A list mounts up to ten rows every 50 ms.
const SETTLE_TIME_MS = 2000;

function buildItems(buildItem) {
  return Array.from({ length: ITEM_COUNT }, (_, index) => buildItem({ name: `Item ${index}` }));
}

for (const [path, records, rowName] of [
  ['/journal', { entries: createSampleEntries(ITEM_COUNT) }, / kg/],
  ['/products', { products: buildItems(buildProduct) }, /^Item/],
  ['/recipes', { recipes: buildItems(buildRecipe) }, /^Item/],
]) {
  test(`${path} mounts few rows when its render window ends between two of them`, async ({
    page,
  }) => {
    await openApp(page, path, records);
    const rows = page.getByRole('button', { name: rowName });
    const { gapOffset, listHeight } = await rows.nth(6).evaluate((row) => {
      let list = row;
      while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
      const { top, height } = list.getBoundingClientRect();
      return { gapOffset: row.getBoundingClientRect().bottom + 4 - top, listHeight: height };
    });

    // At the top of the list, the render window is twice as high as the list.
    const { width, height } = page.viewportSize();
    await page.setViewportSize({ width, height: Math.round(height - listHeight + gapOffset / 2) });
    await page.waitForTimeout(SETTLE_TIME_MS);
    expect(await rows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });
}
