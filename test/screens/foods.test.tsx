import { useCameraPermissions } from 'expo-camera';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { buildIngredient, buildProduct, buildRecipe } from '../support/builders';
import { advanceTime, fillFields, getField, pressControl, renderApp } from '../support/renderApp';
import { createStubFoodSource } from '../support/stubFoodSource';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));

async function renderWithSpiedSource(url, methodName, sourceOptions) {
  const source = createStubFoodSource(sourceOptions);
  const requestSpy = jest.spyOn(source, methodName);
  await renderApp(url, {}, source);
  return requestSpy;
}

describe('online search', () => {
  test('waits for a 400 ms pause in typing', async () => {
    const searchSpy = await renderWithSpiedSource('/products', 'search');
    await fillFields({ Search: 'nut' });
    await advanceTime(300);
    await fillFields({ Search: 'nutella' });
    await advanceTime(400);
    expect(searchSpy.mock.calls.map(([term]) => term)).toEqual(['nutella']);
  });

  test('cancels the request of an outdated term', async () => {
    const searchSpy = await renderWithSpiedSource('/products', 'search', { delayMs: 5000 });
    await fillFields({ Search: 'nut' });
    await advanceTime(400);
    await fillFields({ Search: 'oat' });
    const [[, signal]] = searchSpy.mock.calls;
    expect(signal.aborted).toBe(true);
  });

  test('does not retry a failure by itself', async () => {
    const searchSpy = await renderWithSpiedSource('/products', 'search', { failure: 'busy' });
    await fillFields({ Search: 'oat' });
    await advanceTime(120_000);
    expect(searchSpy).toHaveBeenCalledTimes(1);
  });
});

describe('scanner', () => {
  function mockPermission(permission) {
    useCameraPermissions.mockReturnValue([permission, jest.fn(), jest.fn()]);
  }

  test('a code seen in many frames makes one request', async () => {
    mockPermission({ granted: true });
    const barcodeSpy = await renderWithSpiedSource('/products/scan', 'byBarcode');
    const camera = await screen.findByTestId('camera');
    for (let frameIndex = 0; frameIndex < 3; frameIndex++) {
      fireEvent(camera, 'barcodeScanned', { data: '036000291452' });
      await advanceTime();
    }
    expect(barcodeSpy.mock.calls).toEqual([['0036000291452']]);
  });

  test('a refused permission leads to the system settings', async () => {
    mockPermission({ granted: false, status: 'denied', canAskAgain: false });
    await renderApp('/products/scan');
    await screen.findByText('Camera access is off');
    await pressControl('Open settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

test('a swap applied to a recipe row changes that row', async () => {
  const pasta = buildProduct({ name: 'House pasta', kcal100: 350 });
  const squash = buildProduct({ name: 'House squash', kcal100: 70 });
  const recipe = buildRecipe({ ingredients: [buildIngredient(pasta, 100)] });
  await renderApp(`/recipes/${recipe.id}`, { products: [pasta, squash], recipes: [recipe] });
  await pressControl('Swap House pasta');
  await pressControl('Replacement');
  await pressControl('House squash');
  await pressControl('Apply to recipe');

  expect(getField('Amount of House squash')).toHaveDisplayValue('500');
});
