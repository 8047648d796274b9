import { screen } from 'expo-router/testing-library';

import { useAppStore } from '@/store/useAppStore';

import { buildProfile } from '../support/builders';
import { fillFields, pressControl, renderApp } from '../support/renderApp';

test('a profile with only a height saves without an assumed sex or birth date', async () => {
  await renderApp('/profile');
  await fillFields({ Height: '170' });
  await pressControl('Save profile');

  expect(useAppStore.getState().profile).toMatchObject({
    heightCm: 170,
    sex: null,
    birthDate: null,
  });
});

test('an invalid height blocks the save and names the range', async () => {
  await renderApp('/profile');
  await fillFields({ Height: '17' });
  await pressControl('Save profile');

  expect(screen.getByText('Enter a number from 100 to 250 cm')).toBeOnTheScreen();
  expect(useAppStore.getState().profile).toBeNull();
});

test('switching to imperial units does not change the stored height', async () => {
  await renderApp('/profile', { profile: buildProfile({ heightCm: 170 }) });
  await pressControl('Imperial', 'radio');
  await pressControl('Save profile');

  expect(useAppStore.getState().profile).toMatchObject({ heightCm: 170, unitSystem: 'imperial' });
});
