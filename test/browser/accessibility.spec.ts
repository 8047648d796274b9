import {
  buildEntry,
  buildIngredient,
  buildProduct,
  buildProfile,
  buildRecipe,
} from '../support/builders';
import {
  expect,
  expectNoAxeViolations,
  getButton,
  getField,
  getRadio,
  openApp,
  pickFood,
  test,
} from './fixtures';

const product = buildProduct({
  name: 'W'.repeat(80),
  brand: 'Own brand',
  kcal100: 350,
  protein100: 12,
  carbs100: 70,
  fat100: 2,
});
const recipe = buildRecipe({ name: 'W'.repeat(80), ingredients: [buildIngredient(product, 5000)] });
const entry = buildEntry('2026-03-01', { weightKg: 80, neckCm: 34, waistCm: 90, hipCm: 105 });
const FULL_DATA = {
  profile: buildProfile({
    sex: 'female',
    birthDate: '1980-01-01',
    heightCm: 168,
    activity: 2,
    goal: 'lose',
  }),
  entries: [entry, buildEntry('2026-04-01', { weightKg: 78 })],
  products: [product],
  recipes: [recipe],
};

const ROUTES = {
  ...Object.fromEntries(
    [
      '/',
      '/calculators/bmi',
      '/calculators/calories',
      '/calculators/whr',
      '/calculators/body-fat',
      '/products',
      '/products/new',
      '/products/scan',
      '/substitute',
      '/recipes',
      '/recipes/new',
      '/journal',
      '/journal/new',
      '/journal/compare',
      '/journal/import',
      '/profile',
      '/about',
    ].map((path) => [path, path]),
  ),
  '/products/[id]': `/products/${product.id}`,
  '/recipes/[id]': `/recipes/${recipe.id}`,
  '/journal/[id]': `/journal/${entry.id}`,
};

/** The page, or any vertical scroller, whose content is wider than itself. */
function findHorizontalOverflow(page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('html, div')]
      .filter(
        (element) => element.tagName === 'HTML' || getComputedStyle(element).overflowY === 'auto',
      )
      .filter((element) => element.scrollWidth > element.clientWidth)
      .map((element) => element.textContent.slice(0, 60)),
  );
}

async function pressTabUntilFocused(locator) {
  await expect(async () => {
    await locator.page().keyboard.press('Tab');
    expect(await locator.evaluate((element) => element === document.activeElement)).toBe(true);
  }).toPass({ intervals: [0], timeout: 15_000 });
}

test.describe('at 320 by 568', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const [routeName, path] of Object.entries(ROUTES)) {
    for (const [stateName, records] of Object.entries({ empty: {}, full: FULL_DATA })) {
      test(`${routeName} when ${stateName} has no axe violation or sideways scroll`, async ({
        page,
      }) => {
        await openApp(page, path, records);
        await expectNoAxeViolations(page);
        expect(await findHorizontalOverflow(page)).toEqual([]);
      });
    }
  }

  for (const [routeName, buttonLabel] of [
    ['/substitute', 'Original'],
    ['/calculators/body-fat', 'Save to journal'],
    ['/journal/compare', 'From'],
    ['/recipes/[id]', 'Scale'],
    ['/products/[id]', 'Delete'],
  ]) {
    test(`the dialog behind "${buttonLabel}" has no axe violation`, async ({ page }) => {
      await openApp(page, ROUTES[routeName], FULL_DATA);
      await getButton(page, buttonLabel).click();
      await expect(page.getByRole('dialog')).toBeVisible();
      await expectNoAxeViolations(page);
    });
  }

  test('a finished swap has no axe violation', async ({ page }) => {
    await openApp(page, '/substitute?usda=01001');
    await pickFood(page, 'Replacement', 'Olive oil');
    await expectNoAxeViolations(page);
  });
});

for (const path of [
  '/nowhere',
  '/_sitemap',
  '/products/unknown',
  '/recipes/constructor',
  '/journal/unknown',
  '/substitute?recipe=unknown',
]) {
  test(`${path} shows "Not found"`, async ({ page }) => {
    await openApp(page, path);
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Not found');
  });
}

test.describe('by keyboard', () => {
  test('body fat can be calculated', async ({ page }) => {
    await openApp(page, '/');
    await pressTabUntilFocused(getButton(page, 'Body fat'));
    await page.keyboard.press('Enter');
    await pressTabUntilFocused(getRadio(page, 'Male'));
    await page.keyboard.press('Space');
    for (const text of ['180', '38', '85']) {
      await page.keyboard.press('Tab');
      await page.keyboard.type(text);
    }
    await expect(page.getByTestId('result')).toContainText('16.1%');
  });

  test('a replacement can be picked', async ({ page }) => {
    await openApp(page, '/substitute?usda=01001');
    await pressTabUntilFocused(getButton(page, 'Replacement'));
    await page.keyboard.press('Enter');
    await expect(getField(page, 'Search')).toBeFocused();
    await page.keyboard.type('olive oil');
    await pressTabUntilFocused(page.getByTestId('food-04053'));
    await page.keyboard.press('Enter');
    await expect(page.getByTestId('result')).toContainText('81 g');
  });

  test('a weight can be logged', async ({ page }) => {
    await openApp(page, '/');
    await pressTabUntilFocused(page.getByRole('tab', { name: 'Journal' }));
    await page.keyboard.press('Enter');
    await pressTabUntilFocused(getButton(page, 'New entry'));
    await page.keyboard.press('Enter');
    await expect(getField(page, 'Weight')).toBeFocused();
    await page.keyboard.type('80');
    await pressTabUntilFocused(getButton(page, 'Save'));
    await page.keyboard.press('Enter');
    await expect(page.getByTestId(/^entry-/)).toContainText('80 kg');
  });
});
