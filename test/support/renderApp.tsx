import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { createStorageItems } from '@/dev/storageItems';
import { OnlineLookupContext } from '@/hooks/useOnlineLookup';
import { createOnlineLookup } from '@/services/onlineLookup';

import { resetStore } from './resetStore';
import { createStubFoodSource } from './stubFoodSource';

// Longer than a double tap.
const PRESS_INTERVAL_MS = 350;

/** Runs pending promises and `durationMs` of fake timers. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app at `url`, with `records` already in storage. */
export async function renderApp(url, records = {}, foodSource = createStubFoodSource()) {
  resetStore(createStorageItems(records));

  const lookup = createOnlineLookup(foodSource);
  const wrapper = ({ children }) => (
    <OnlineLookupContext value={lookup}>{children}</OnlineLookupContext>
  );
  const app = renderRouter('./app', { initialUrl: url, wrapper });
  await advanceTime();
  return app;
}

function createPrefixPattern(text) {
  return new RegExp(`^${text}`);
}

export function getField(label) {
  return screen
    .getAllByLabelText(createPrefixPattern(label))
    .find(({ type }) => type === 'TextInput');
}

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel))
    fireEvent.changeText(getField(label), text);
  await advanceTime();
}

/** Presses the last match, which is the topmost one when a dialog is open. */
export async function pressControl(name, role = 'button') {
  await advanceTime(PRESS_INTERVAL_MS);
  fireEvent.press(screen.getAllByRole(role, { name: createPrefixPattern(name) }).at(-1));
  await advanceTime();
}
