import { buildProduct } from '../support/builders';
import { expect, fillFields, getButton, getField, getVisibleText, openApp, test } from './fixtures';

async function lookUpBarcode(page, barcode, records) {
  await openApp(page, '/products/scan', records);
  await fillFields(page, { Barcode: barcode });
  await getButton(page, 'Look up').click();
}

test('the 12-digit form of a saved code opens it without a request', async ({
  page,
  openFoodFacts,
}) => {
  await lookUpBarcode(page, '036000291452', {
    products: [buildProduct({ name: 'Crackers', barcode: '0036000291452' })],
  });

  await expect(getField(page, 'Name')).toHaveValue('Crackers');
  expect(openFoodFacts.requestUrls).toEqual([]);
});

test('an unknown code leads to the form with the code filled in', async ({ page }) => {
  await lookUpBarcode(page, '96385074');
  await expect(getVisibleText(page, 'Barcode not found')).toBeVisible();
  await getButton(page, 'Add manually').click();

  await expect(page.getByRole('heading', { name: 'New product' })).toBeVisible();
  await expect(getField(page, 'Barcode')).toHaveValue('96385074');
});

test('a malformed code gets an error and sends nothing', async ({ page, openFoodFacts }) => {
  await lookUpBarcode(page, '123');

  await expect(page.getByRole('alert')).toContainText('8, 12 or 13 digits');
  expect(openFoodFacts.requestUrls).toEqual([]);
});
