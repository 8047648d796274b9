import { buildIngredient, buildProduct, buildRecipe } from '../support/builders';
import {
  expect,
  fillFields,
  getButton,
  getField,
  getVisibleText,
  openApp,
  pickFood,
  pressDialogButton,
  readStoredRecords,
  swipeLeft,
  test,
} from './fixtures';

const potato = buildProduct({ name: 'House potato', kcal100: 77 });
const oil = buildProduct({ name: 'House oil', kcal100: 884 });
const recipe = buildRecipe({
  name: 'Roast',
  servings: 4,
  ingredients: [buildIngredient(potato, 1000), buildIngredient(oil, 20)],
});

function openRecipe(page, products = [potato, oil]) {
  return openApp(page, `/recipes/${recipe.id}`, { products, recipes: [recipe] });
}

test('compose, swap part of a row, apply, save and relaunch', async ({ page }) => {
  await openApp(page, '/recipes');
  await getButton(page, 'Create your first recipe').click();
  await fillFields(page, { Name: 'Shortbread' });
  await pickFood(page, 'Add ingredient', 'Butter, salted');
  await fillFields(page, { Amount: '100' });
  await getButton(page, 'Swap').click();
  await fillFields(page, { 'Amount, g': '50' });
  await pickFood(page, 'Replacement', 'Olive oil');
  await getButton(page, 'Apply to recipe').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Shortbread')).toBeVisible();
  await page.reload();
  await getButton(page, 'Shortbread').click();

  await expect(getField(page, 'Amount of Butter')).toHaveValue('50');
  // 50 g * 717 / 884 = 40.6 g.
  await expect(getField(page, 'Amount of Olive oil')).toHaveValue('41');
});

test('a named three-ingredient recipe takes nine taps', async ({ page }) => {
  await openApp(page, '/recipes');
  await getButton(page, 'Create your first recipe').click();
  await getField(page, 'Name').click();
  await page.keyboard.type('Porridge');
  for (const name of ['Oats', 'Banana', 'Honey']) {
    await getButton(page, 'Add ingredient').click();
    await expect(getField(page, 'Search')).toBeFocused();
    await page.keyboard.type(name);
    await getButton(page.getByRole('dialog'), name).first().click();
    await expect(getField(page, `Amount of ${name}`)).toBeFocused();
    await page.keyboard.type('120');
  }
  await getButton(page, 'Save').click();

  await expect
    .poll(() => readStoredRecords(page, 'recipes'))
    .toMatchObject([{ name: 'Porridge', ingredients: Array(3).fill({ grams: 120 }) }]);
});

test('Save points to a row with invalid grams', async ({ page }) => {
  await openRecipe(page);
  await fillFields(page, { 'Amount of House oil': '2x' });
  await getButton(page, 'Save').click();

  await expect(page.getByTestId('totals')).toContainText(/left out.*Total770 kcal/);
  await expect(getField(page, 'Amount of House oil')).toBeFocused();
});

test('a cooked weight gives the values per 100 g', async ({ page }) => {
  await openRecipe(page);
  await fillFields(page, { 'Cooked weight': '600' });
  await expect(page.getByRole('main')).toContainText(/Per 100 g158 kcal.*Total947 kcal/);
});

test('scaling from 4 to 6 servings changes the amounts', async ({ page }) => {
  await openRecipe(page);
  await getButton(page, 'Scale').click();
  await fillFields(page.getByRole('dialog'), { Servings: '6' });
  await pressDialogButton(page, 'Scale');
  await expect(getField(page, 'Amount of House potato')).toHaveValue('1500');
});

test('a removed row returns to its position with Undo', async ({ page }) => {
  await openRecipe(page);
  await getButton(page, 'Remove House potato').click();
  await getButton(page, 'Undo').click();
  await expect(page.getByRole('listitem')).toContainText(['House potato', 'House oil']);
});

test('a draft survives a kill and is offered by the list', async ({ page }) => {
  await openApp(page, '/recipes/new');
  await fillFields(page, { Name: 'Half done', Steps: 'Chop' });
  await page.goto('/recipes');
  await getButton(page, 'Continue “Half done”').click();
  await expect(getField(page, 'Steps')).toHaveValue('Chop');
});

test('discarding removes the draft', async ({ page }) => {
  await openRecipe(page);
  await fillFields(page, { Name: 'Changed' });
  await getButton(page, 'Back').click();
  await pressDialogButton(page, 'Discard');

  await expect(getButton(page, 'Roast')).toBeVisible();
  expect(await readStoredRecords(page, 'drafts')).toEqual([]);
});

test('a row whose product was deleted swaps from its snapshot', async ({ page }) => {
  await openRecipe(page, [oil]);
  await getButton(page, 'Swap House potato').click();
  await pickFood(page, 'Replacement', 'House oil');
  await expect(page.getByTestId('result')).toContainText('87 g');
});

test('swapping more than the row holds is an error', async ({ page }) => {
  await openRecipe(page);
  await getButton(page, 'Swap House oil').click();
  await fillFields(page, { 'Amount, g': '21' });
  await pickFood(page, 'Replacement', 'House potato');

  await expect(page.getByRole('alert')).toHaveText('The recipe holds only 20 g of this');
  await expect(getButton(page, 'Apply to recipe')).toBeDisabled();
});

test('an edited product changes the recipe only after "Refresh values"', async ({ page }) => {
  await openRecipe(page, [{ ...potato, kcal100: 80 }, oil]);
  await expect(page.getByTestId('totals')).toContainText('947 kcal');
  await getButton(page, 'Refresh values').click();
  await expect(getVisibleText(page, '77 kcal → 80 kcal')).toBeVisible();
  await pressDialogButton(page, 'Refresh');
  await expect(page.getByTestId('totals')).toContainText('977 kcal');
});

test('a double tap on Remove takes one row', async ({ page }) => {
  await openRecipe(page);
  await getButton(page, 'Remove House potato').dblclick({ delay: 60 });
  await expect(page.getByRole('listitem')).toHaveText([/^House oil/]);
});

test('Duplicate opens a saved copy of what is on screen', async ({ page }) => {
  await openRecipe(page);
  await fillFields(page, { Name: 'Wedges' });
  await getButton(page, 'Duplicate').click();

  await expect(getField(page, 'Name')).toHaveValue('Wedges (copy)');
  expect(await readStoredRecords(page, 'recipes')).toHaveLength(2);
});

test('a swiped recipe is deleted after a confirmation', async ({ page }) => {
  await openApp(page, '/recipes', { recipes: [recipe] });
  await swipeLeft(getButton(page, 'Roast'));
  await getButton(page, 'Delete Roast').click();
  await pressDialogButton(page, 'Delete');
  await expect(getButton(page, 'Create your first recipe')).toBeVisible();
});

test('a new search closes a swiped row', async ({ page }) => {
  await openApp(page, '/recipes', { recipes: [recipe, buildRecipe({ name: 'Soup' })] });
  await fillFields(page, { Search: 'Roast' });
  await swipeLeft(getButton(page, 'Roast'));
  await expect(getButton(page, 'Delete Roast')).toBeVisible();

  await fillFields(page, { Search: 'Soup' });
  await expect(getButton(page, 'Delete')).toHaveCount(0);
});

test('a row that is swiped again while it closes offers Delete', async ({ page }) => {
  await openApp(page, '/recipes', { recipes: [recipe] });
  const { x, y, width, height } = await getButton(page, 'Roast').boundingBox();
  // The first drag is too short to open the row, so it springs back.
  for (const distance of [20, 140]) {
    await page.mouse.move(x + width / 2, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + width / 2 - distance, y + height / 2, { steps: 6 });
    await page.mouse.up();
  }
  await expect(getButton(page, 'Delete Roast')).toBeVisible();
});

test('two presses of Save before a render keep the edit', async ({ page }) => {
  await openApp(page, `/recipes/${recipe.id}`, { recipes: [recipe] });
  await fillFields(page, { Name: 'Wedges' });
  await getButton(page, 'Save').evaluate((button) => {
    button.click();
    button.click();
  });
  await expect.poll(() => readStoredRecords(page, 'recipes')).toMatchObject([{ name: 'Wedges' }]);
});
