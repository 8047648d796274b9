import { getBirthDateForAge } from '../support/builders';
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
  pressDialogButton,
  test,
} from './fixtures';

const GREEN = 'rgb(92, 214, 122)';

test.beforeEach(({ page }) => openApp(page, '/'));

async function saveProfile(page, fields, choices = []) {
  await openTab(page, 'Profile');
  await fillFields(page, fields);
  for (const choice of choices) await getRadio(page, choice).click();
  await getButton(page, 'Save').click();
}

async function openCalculator(page, name) {
  await openTab(page, 'Calculators');
  await getButton(page, name).click();
}

async function addProduct(page, name, kcal) {
  await openTab(page, 'Products');
  await getButton(page, 'Add manually').click();
  await fillFields(page, { Name: name, Energy: kcal, Protein: '5', Carbohydrate: '10', Fat: '1' });
  await getButton(page, 'Save').click();
}

async function addEntry(page, fields) {
  await openTab(page, 'Journal');
  await getButton(page, 'New entry').click();
  await fillFields(page, fields);
  await getButton(page, 'Save').click();
}

/** Leaves an unsaved recipe of two servings with 200 g of a 100 kcal product open. */
async function composeRecipe(page) {
  await addProduct(page, 'Product A', '100');
  await openTab(page, 'Recipes');
  await getButton(page, 'Create your first recipe').click();
  await fillFields(page, { Name: 'Supper', Servings: '2' });
  await pickFood(page, 'Add ingredient', 'Product A');
  await fillFields(page, { Amount: '200' });
}

test('1. BMI', async ({ page }) => {
  await saveProfile(page, { Height: '170' });
  await openCalculator(page, 'BMI');
  await fillFields(page, { Weight: '65' });

  await expect(page.getByTestId('result')).toContainText(/22\.5.*Normal/);
});

test('2. Calories', async ({ page }) => {
  await saveProfile(page, { 'Date of birth': getBirthDateForAge(30), Height: '165' }, [
    'Female',
    'Moderately active',
    'Lose',
  ]);
  await openCalculator(page, 'Calories');
  await fillFields(page, { Weight: '60' });

  await expect(page.getByTestId('result')).toContainText(/target.*1546.*BMR.*1320.*TDEE.*2046/);
});

test('3. WHR', async ({ page }) => {
  await openCalculator(page, 'WHR');
  await getRadio(page, 'Male').click();
  await fillFields(page, { Waist: '95', Hips: '100' });

  await expect(page.getByTestId('result')).toContainText(/0\.95.*High risk.*Android \(apple\)/);
});

test('4. Body fat', async ({ page }) => {
  await openCalculator(page, 'Body fat');
  await getRadio(page, 'Male').click();
  await fillFields(page, { Height: '180', Neck: '38', Waist: '85' });

  await expect(page.getByTestId('result')).toContainText('16.1%');
});

test('5. Body fat error', async ({ page }) => {
  await openCalculator(page, 'Body fat');
  await fillFields(page, { Neck: '40', Waist: '38' });

  await expect(page.getByTestId('result')).toContainText('Check measurements');
  await expect(page.getByTestId('result')).not.toContainText(/\d/);
});

test('6. Substitution', async ({ page }) => {
  await addProduct(page, 'Product A', '350');
  await addProduct(page, 'Product B', '70');
  await getButton(page, 'Substitute').click();
  await pickFood(page, 'Original', 'Product A');
  await fillFields(page, { Amount: '100' });
  await pickFood(page, 'Replacement', 'Product B');

  await expect(getRadio(page, 'kcal')).toBeChecked();
  await expect(page.getByTestId('result')).toContainText('500 g');
});

test('7. Recipe totals', async ({ page }) => {
  await composeRecipe(page);

  await expect(page.getByTestId('totals')).toContainText(/Total200 kcal.*Per serving100 kcal/);
});

test('8. Compare', async ({ page }) => {
  await addEntry(page, { Date: '2026-03-01', Weight: '80', Waist: '90' });
  await addEntry(page, { Date: '2026-04-01', Weight: '78', Waist: '87' });
  await getButton(page, 'Compare').click();

  await expect(getVisibleText(page, '−2 kg')).toHaveCSS('color', GREEN);
  await expect(getVisibleText(page, '−3 cm')).toHaveCSS('color', GREEN);
});

test('9. Offline search', async ({ page, context, openFoodFacts }) => {
  await addProduct(page, 'Oat porridge', '70');
  await context.setOffline(true);
  openFoodFacts.handleRoute = (route) => route.abort('internetdisconnected');
  await fillFields(page, { Search: 'oat' });

  await expect(getVisibleText(page, 'Offline – showing saved products only')).toBeVisible();
  await expect(page.getByRole('button', { name: /per 100 g/ })).toHaveText([/^Oat porridge/]);
});

test('10. Product deletion', async ({ page }) => {
  await composeRecipe(page);
  await getButton(page, 'Save').click();
  await openTab(page, 'Products');
  await getButton(page, 'Product A').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toContainText('used in 1 recipe');
  await pressDialogButton(page, 'Delete');
  await openTab(page, 'Recipes');
  await getButton(page, 'Supper').click();

  await expect(getVisibleText(page, 'product removed')).toBeVisible();
  await expect(page.getByTestId('totals')).toContainText('Total200 kcal');
});

test('11. Persistence', async ({ page, context }) => {
  await saveProfile(page, { Height: '170' });
  await addEntry(page, { Date: '2026-03-01', Weight: '80' });
  await composeRecipe(page);
  await getButton(page, 'Save').click();
  await page.close();

  const relaunchedPage = await context.newPage();
  await relaunchedPage.goto('/profile');
  await expect(getField(relaunchedPage, 'Height')).toHaveValue('170');
  await openTab(relaunchedPage, 'Journal');
  await expect(relaunchedPage.getByTestId('entry-2026-03-01')).toContainText('80 kg');
  await openTab(relaunchedPage, 'Recipes');
  await expect(getButton(relaunchedPage, 'Supper')).toBeVisible();
});
