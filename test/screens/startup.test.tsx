import { screen } from 'expo-router/testing-library';

import { buildEntry, buildProduct, buildProfile } from '../support/builders';
import { fakeAsyncStorage, storedItems } from '../support/fakeAsyncStorage';
import { advanceTime, getField, pressControl, renderApp } from '../support/renderApp';

const product = buildProduct({ name: 'Oat flakes' });
const records = {
  profile: buildProfile({ heightCm: 170 }),
  entries: [buildEntry('2026-03-01', { weightKg: 65 })],
  products: [product],
};

/** Returns a function that lets the reads finish. */
function blockProductReads() {
  let unblockReads;
  const unblocked = new Promise((resolve) => (unblockReads = resolve));
  jest.spyOn(fakeAsyncStorage, 'getItem').mockImplementation(async (key) => {
    if (key.includes('/products/')) await unblocked;
    return storedItems.get(key);
  });
  return async () => {
    unblockReads();
    await advanceTime();
  };
}

describe('while the products are loading', () => {
  test('the first screen shows its results', async () => {
    const finishReads = blockProductReads();
    await renderApp('/', records);
    expect(screen.getByText('22.5')).toBeOnTheScreen();
    await finishReads();
  });

  test('Profile does not offer an incomplete backup', async () => {
    const finishReads = blockProductReads();
    await renderApp('/', records);
    await pressControl('Profile', 'tab');
    expect(screen.queryByRole('button', { name: /^Back up/ })).toBeNull();
    await finishReads();
    expect(screen.getByRole('button', { name: /^Back up/ })).toBeOnTheScreen();
  });

  test('a link to a product waits for it', async () => {
    const finishReads = blockProductReads();
    await renderApp(`/products/${product.id}`, records);
    expect(screen.getByText(/^Loading/)).toBeOnTheScreen();
    await finishReads();
    expect(getField('Name')).toHaveDisplayValue('Oat flakes');
  });
});

test('a tab that has not been opened is mounted but hidden', async () => {
  await renderApp('/', records);
  await advanceTime();
  expect(screen.getByText('Oat flakes', { includeHiddenElements: true })).not.toBeVisible();
});
