import { fireEvent, screen } from 'expo-router/testing-library';

import { useAppStore } from '@/store/useAppStore';

import { buildProfile } from '../support/builders';
import { advanceTime, renderApp } from '../support/renderApp';

async function saveProfile() {
  fireEvent.press(screen.getByRole('button', { name: 'Save profile' }));
  await advanceTime();
}

test('a profile with only a height saves without an assumed sex or birth date', async () => {
  await renderApp('/profile');
  fireEvent.changeText(screen.getByLabelText('Height, cm'), '170');
  await saveProfile();

  expect(useAppStore.getState().profile).toMatchObject({
    heightCm: 170,
    sex: null,
    birthDate: null,
  });
});

test('an invalid height blocks the save and names the range', async () => {
  await renderApp('/profile');
  fireEvent.changeText(screen.getByLabelText('Height, cm'), '17');
  await saveProfile();

  expect(screen.getByText('Enter a number from 100 to 250 cm')).toBeOnTheScreen();
  expect(useAppStore.getState().profile).toBeNull();
});

test('switching to imperial units does not change the stored height', async () => {
  await renderApp('/profile', { profile: buildProfile({ heightCm: 170 }) });
  fireEvent.press(screen.getByRole('radio', { name: 'Imperial' }));
  await saveProfile();

  expect(useAppStore.getState().profile).toMatchObject({ heightCm: 170, unitSystem: 'imperial' });
});
