import {
  expect,
  fillFields,
  getButton,
  getField,
  getRadio,
  getVisibleText,
  openApp,
  readStoredRecords,
  test,
} from './fixtures';

const OFFLINE_NOTICE = 'Offline – showing saved products only';

test('a per-serving value just past its limit is stored as the limit once accepted', async ({
  page,
}) => {
  await openApp(page, '/products/new');
  await getRadio(page, 'Per serving').click();
  await fillFields(page, {
    Name: 'Oil',
    'Serving size': '14',
    Energy: '130',
    Protein: '0',
    Carbohydrate: '0',
    Fat: '14',
  });
  await getButton(page, 'Use 900 kcal').click();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => readStoredRecords(page, 'products'))
    .toMatchObject([{ kcal100: 900, fat100: 100, fibre100: null }]);
});

test('a double tap on Save stores one product', async ({ page }) => {
  await openApp(page, '/products');
  await getButton(page, 'Add manually').click();
  await fillFields(page, {
    Name: 'Jam',
    Energy: '250',
    Protein: '0',
    Carbohydrate: '60',
    Fat: '0',
  });
  await getButton(page, 'Save').dblclick();

  await expect(getButton(page, 'Jam')).toHaveCount(1);
  expect(await readStoredRecords(page, 'products')).toHaveLength(1);
});

test('a basic food saved twice is stored once', async ({ page }) => {
  await openApp(page, '/products');
  await getRadio(page, 'Basic foods').click();
  await fillFields(page, { Search: 'egg' });
  for (let saveIndex = 0; saveIndex < 2; saveIndex++) {
    await page.getByTestId('food-01123').click();
    await getButton(page, 'Save').click();
  }
  expect(await readStoredRecords(page, 'products')).toMatchObject([
    { source: 'basic', usdaNumber: '01123' },
  ]);
});

test('an online product is saved with its barcode', async ({ page }) => {
  await openApp(page, '/products');
  await fillFields(page, { Search: 'nutella' });
  await getButton(page, 'Nutella').click();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => readStoredRecords(page, 'products'))
    .toMatchObject([{ source: 'online', barcode: '3017620422003', kcal100: 539 }]);
});

test('an out-of-range online value must be corrected', async ({ page }) => {
  await openApp(page, '/products');
  await fillFields(page, { Search: 'oatcakes' });
  await getButton(page, 'Oatcakes').click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText('Enter a number from 0 to 900 kcal');
  expect(await readStoredRecords(page, 'products')).toEqual([]);
});

test('a busy service shows the notice until Retry succeeds', async ({ page, openFoodFacts }) => {
  const { handleRoute } = openFoodFacts;
  openFoodFacts.handleRoute = (route) => route.fulfill({ status: 503, body: '<html></html>' });
  await openApp(page, '/products');
  await fillFields(page, { Search: 'nutella' });
  await expect(page.getByRole('main')).toContainText(`${OFFLINE_NOTICE}Open Food Facts is busy`);

  openFoodFacts.handleRoute = handleRoute;
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Nutella')).toBeVisible();
  await expect(getVisibleText(page, OFFLINE_NOTICE)).toHaveCount(0);
});

test('after five automatic searches the next waits for "Search online"', async ({
  page,
  openFoodFacts,
}) => {
  await openApp(page, '/products');
  for (let searchCount = 1; searchCount <= 5; searchCount++) {
    await fillFields(page, { Search: `term${searchCount}` });
    await expect.poll(() => openFoodFacts.requestUrls.length).toBe(searchCount);
  }
  await fillFields(page, { Search: 'nutella' });
  await getButton(page, 'Search online').click();

  await expect(getButton(page, 'Nutella')).toBeVisible();
  expect(openFoodFacts.requestUrls).toHaveLength(6);
});

test('"No matches" leads to the form with the typed text as its name', async ({ page }) => {
  const name = 'Zzyzx <b>50%</b> & (x) %41';
  await openApp(page, '/products');
  await fillFields(page, { Search: name });
  await getButton(page, 'Add “').click();
  await expect(getField(page, 'Name')).toHaveValue(name);
});

test('Substitute asks before saving an edit', async ({ page }) => {
  await openApp(page, '/products/new?usda=01001');
  await fillFields(page, { Energy: '700' });
  await getButton(page, 'Substitute').click();

  await expect(getVisibleText(page, 'Save this product first?')).toBeVisible();
  expect(await readStoredRecords(page, 'products')).toEqual([]);
});

test('typed text is still guarded after switching to per serving', async ({ page }) => {
  await openApp(page, '/products/new');
  await fillFields(page, { Name: 'Cereal' });
  await getRadio(page, 'Per serving').click();
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'Discard your changes?')).toBeVisible();
});
