import { buildProduct } from '../support/builders';
import {
  expect,
  fillFields,
  getButton,
  getField,
  getRadio,
  getVisibleText,
  openApp,
  openTab,
  pickFood,
  pressBrowserBack,
  pressDialogButton,
  readStoredRecords,
  test,
} from './fixtures';

const BUTTER_PATH = '/substitute?usda=01001';

test('a fresh install swaps rice for potatoes offline and saves nothing', async ({
  page,
  context,
}) => {
  const catalogResponse = page.waitForResponse(/catalog-/);
  await openApp(page, '/');
  await (await catalogResponse).finished();
  await context.setOffline(true);
  await openTab(page, 'Products');
  await getButton(page, 'Substitute').click();
  await pickFood(page, 'Original', 'White rice, cooked');
  await getButton(page, 'Potato, boiled').click();

  // USDA SR28: 130 kcal for 86 kcal.
  await expect(page.getByTestId('result')).toContainText('151 g');
  expect(await readStoredRecords(page, '')).toEqual([]);
});

test('a replacement without the basis offers the bases that work', async ({ page }) => {
  await openApp(page, BUTTER_PATH);
  await pickFood(page, 'Replacement', 'Olive oil');
  await getRadio(page, 'Protein').click();
  await expect(page.getByTestId('result')).toContainText(
    'Replacement has no protein; choose another basis',
  );

  await getButton(page, 'Match fat').click();
  await expect(page.getByTestId('result')).toContainText('81 g');
});

test('reversing makes the replacement the original', async ({ page }) => {
  await openApp(page, BUTTER_PATH);
  await pickFood(page, 'Replacement', 'Olive oil');
  await getRadio(page, 'Protein').click();
  await getButton(page, 'Reverse').click();
  await expect(page.getByTestId('result')).toContainText(
    'Original has no protein; choose another basis',
  );
});

test('a result past 5,000 g is shown and marked', async ({ page }) => {
  await openApp(page, BUTTER_PATH);
  await pickFood(page, 'Replacement', 'Greek yogurt, plain, fat-free');
  await getRadio(page, 'Fat').click();

  await expect(page.getByTestId('result')).toContainText('20,797 gPast the 5,000 g limit');
  await expect(getButton(page, 'Match kcal: 1,215 g')).toBeVisible();
});

test('a result that rounds to 0 reads "Less than 1 g"', async ({ page }) => {
  const product = buildProduct({ kcal100: 25 });
  await openApp(page, `/substitute?product=${product.id}`, { products: [product] });
  await pickFood(page, 'Replacement', 'Olive oil');
  await fillFields(page, { Amount: '10' });
  await expect(page.getByTestId('result')).toContainText('Less than 1 g');
});

test('water has no basis that works', async ({ page }) => {
  await openApp(page, BUTTER_PATH);
  await pickFood(page, 'Replacement', 'Water');
  await expect(page.getByTestId('result')).toContainText('No basis works');
});

test('a portion fills in the amount', async ({ page }) => {
  await openApp(page, BUTTER_PATH);
  await getButton(page, '1 tbsp').click();
  await expect(getField(page, 'Amount')).toHaveValue('14.2');
});

test('an amount of 1,250 gets a message', async ({ page }) => {
  await openApp(page, BUTTER_PATH);
  await fillFields(page, { Amount: '1,250' });
  await getField(page, 'Amount').blur();
  await expect(page.getByRole('alert')).toContainText('thousands or decimals');
});

test('a product added in the picker keeps the rest of the swap', async ({ page }) => {
  await openApp(page, BUTTER_PATH);
  await fillFields(page, { Amount: '50' });
  await getButton(page, 'Replacement').click();
  await pressDialogButton(page, 'Add manually');
  await fillFields(page.getByRole('dialog'), {
    Name: 'Light spread',
    Energy: '239',
    Protein: '0',
    Carbohydrate: '0',
    Fat: '26',
  });
  await pressDialogButton(page, 'Save');

  await expect(page.getByTestId('result')).toContainText(/150 g.*Light spread/);
});

test('a product deleted in another tab leaves a way on', async ({ page, context }) => {
  const product = buildProduct({ kcal100: 100 });
  await openApp(page, `/substitute?product=${product.id}`, { products: [product] });
  const otherPage = await context.newPage();
  await otherPage.goto(`/products/${product.id}`);
  await getButton(otherPage, 'Delete').click();
  await pressDialogButton(otherPage, 'Delete');

  await expect(getVisibleText(page, 'has been deleted')).toBeVisible();
  await expect(getButton(page, 'Original: Choose a food')).toBeVisible();
});

test('the picker does not search online while a local food matches', async ({
  page,
  openFoodFacts,
}) => {
  await openApp(page, BUTTER_PATH);
  await getButton(page, 'Replacement').click();
  await fillFields(page, { Search: 'oat' });
  await expect(getButton(page, 'Search online')).toBeVisible();
  expect(openFoodFacts.requestUrls).toEqual([]);
});

test('an incomplete online product is used only after it is confirmed', async ({ page }) => {
  await openApp(page, BUTTER_PATH);
  await getButton(page, 'Replacement').click();
  await fillFields(page, { Search: 'oat' });
  await page.keyboard.press('Enter');
  await pressDialogButton(page, 'Oat and honey bar');
  await pressDialogButton(page, 'Save');
  await expect(getVisibleText(page, 'Confirm the missing values')).toBeVisible();
  expect(await readStoredRecords(page, 'products')).toEqual([]);

  await pressDialogButton(page, 'Confirm');
  await expect(page.getByTestId('result')).toContainText('167 g');
});

test("the browser's back button closes only the picker", async ({ page }) => {
  await openApp(page, '/products');
  await getButton(page, 'Substitute').click();
  await fillFields(page, { Amount: '250' });
  await getButton(page, 'Original').click();
  pressBrowserBack(page);

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getField(page, 'Amount')).toHaveValue('250');
});
