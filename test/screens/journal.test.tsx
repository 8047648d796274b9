import { act, fireEvent, screen } from 'expo-router/testing-library';

import { useAppStore } from '@/store/useAppStore';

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

test('Undo onto a date taken meanwhile keeps the note within its limit', async () => {
  await renderApp('/journal', { entries: [{ ...entries[0], note: 'a'.repeat(1500) }] });
  await pressControl('1 March');
  await pressControl('Delete entry');
  await act(() =>
    useAppStore
      .getState()
      .saveEntry(buildEntry('2026-03-01', { waistCm: 90, note: 'b'.repeat(1500) })),
  );
  await pressControl('Undo');

  expect(Object.values(useAppStore.getState().entries)).toMatchObject([
    { weightKg: 80, waistCm: 90, note: `${'b'.repeat(1500)}\n${'a'.repeat(498)}…` },
  ]);
});

test('two deletions are undone in turn', async () => {
  await renderApp('/journal', { entries });
  for (const name of ['1 March', 'Delete entry', '15 March', 'Delete entry', 'Undo', 'Undo'])
    await pressControl(name);
  expect(screen.getAllByTestId(/^entry-/)).toHaveLength(2);
});

test('the second tap of a double tap on Save does not open a new entry', async () => {
  const app = await renderApp('/journal', { entries });
  await pressControl('1 March');
  await pressControl('Save entry');
  fireEvent.press(screen.getByRole('button', { name: 'New entry' }));
  expect(app.getPathname()).toBe('/journal');
});
