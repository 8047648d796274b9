import { fireEvent, screen } from 'expo-router/testing-library';

import { buildEntry } from '../support/builders';
import { pressControl, renderApp } from '../support/renderApp';

const entries = [
  buildEntry('2026-03-01', { weightKg: 80 }),
  buildEntry('2026-03-15', { weightKg: 79 }),
];

test('the chart has a text equivalent', async () => {
  await renderApp('/journal', { entries });
  expect(
    await screen.findByLabelText(
      'Chart of weight, 2 readings, from 80 kg on 1 March 2026 to 79 kg on 15 March 2026',
    ),
  ).toBeOnTheScreen();
});

test('touching the left of the chart reads the first day', async () => {
  await renderApp('/journal', { entries });
  fireEvent(await screen.findByLabelText(/^Chart of/), 'responderGrant', {
    nativeEvent: { locationX: 0 },
  });
  expect(screen.getByTestId('result')).toHaveTextContent(/^Weight · 1 Mar 202680 kg/);
});

test('a deleted entry comes back with Undo', async () => {
  await renderApp('/journal', { entries });
  await pressControl('1 March');
  await pressControl('Delete entry');
  expect(screen.queryByTestId('entry-2026-03-01')).toBeNull();

  await pressControl('Undo');
  expect(screen.getByTestId('entry-2026-03-01')).toHaveTextContent(/80 kg/);
});
