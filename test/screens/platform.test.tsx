import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { impactAsync } from 'expo-haptics';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import * as bmi from '@/domain/bmi';
import { useAppStore } from '@/store/useAppStore';

import { fakeAsyncStorage } from '../support/fakeAsyncStorage';
import { advanceTime, fillFields, getField, pressControl, renderApp } from '../support/renderApp';

const WINDOW_HEIGHT = Dimensions.get('window').height;

function getDatePickerProps() {
  if (Platform.OS === 'android') return DateTimePickerAndroid.open.mock.lastCall[0];
  return screen.UNSAFE_getByType('DateTimePicker').props;
}

async function emitKeyboardEvent(transition, height) {
  const event = { endCoordinates: { height, screenY: WINDOW_HEIGHT - height } };
  act(() => {
    DeviceEventEmitter.emit(`keyboardWill${transition}`, event);
    DeviceEventEmitter.emit(`keyboardDid${transition}`, event);
  });
  await advanceTime();
}

describe('date picker', () => {
  test('stores the local day that was picked', async () => {
    await renderApp('/profile');
    await pressControl('Date of birth');
    await act(async () => getDatePickerProps().onValueChange({}, new Date(1965, 2, 1, 23, 30)));
    if (Platform.OS === 'ios') await pressControl('Done');
    await pressControl('Save');

    expect(useAppStore.getState().profile.birthDate).toBe('1965-03-01');
  });

  test('allows a birth date before 1970', async () => {
    await renderApp('/profile');
    await pressControl('Date of birth');
    expect(getDatePickerProps().minimumDate.getFullYear()).toBeLessThan(1970);
  });

  test('ends today for a journal entry', async () => {
    await renderApp('/journal/new');
    await pressControl('Date');
    expect(getDatePickerProps().maximumDate.toDateString()).toBe(new Date().toDateString());
  });
});

describe('keyboard', () => {
  afterEach(() => emitKeyboardEvent('Hide', 0));

  test('a number field has the decimal keypad with a Done key and selects its text', async () => {
    await renderApp('/calculators/bmi');
    expect(getField('Weight').props).toMatchObject({
      inputMode: 'decimal',
      enterKeyHint: 'done',
      selectTextOnFocus: true,
    });
  });

  test('the screen shrinks by the height of the keyboard', async () => {
    await renderApp('/recipes/new');
    fireEvent(screen.getByTestId('screen-frame'), 'layout', {
      persist() {},
      nativeEvent: { layout: { y: 0, height: WINDOW_HEIGHT } },
    });
    await emitKeyboardEvent('Show', 300);
    expect(screen.getByTestId('screen-frame')).toHaveStyle({ paddingBottom: 300 });
  });

  test('where little room is left, the totals stay and Save gives way', async () => {
    await renderApp('/recipes/new');
    await emitKeyboardEvent('Show', WINDOW_HEIGHT - 300);
    expect(screen.getByTestId('totals')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save recipe' })).toBeNull();
  });
});

test('content stays inside the safe area', async () => {
  const insets = { top: 47, bottom: 34, left: 0, right: 0 };
  await useSafeAreaInsets.withImplementation(
    () => insets,
    () => renderApp('/'),
  );
  expect(screen.getByTestId('safe-area')).toHaveStyle({ paddingTop: 47, paddingBottom: 34 });
});

describe('the hardware back button over unsaved work', () => {
  async function pressBackOverUnsavedEntry() {
    const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    const app = await renderApp('/journal');
    await pressControl('New entry');
    await fillFields({ Weight: '80' });
    const [[, handleBackPress]] = addListenerSpy.mock.calls;
    await act(async () => handleBackPress());
    return app;
  }

  test('keeps the text after "Keep editing"', async () => {
    await pressBackOverUnsavedEntry();
    await pressControl('Keep editing');
    expect(getField('Weight')).toHaveDisplayValue('80');
  });

  test('leaves after "Discard"', async () => {
    const app = await pressBackOverUnsavedEntry();
    await pressControl('Discard');
    expect(app.getPathname()).toBe('/journal');
  });
});

test('saving gives one light haptic', async () => {
  await renderApp('/profile');
  await pressControl('Save');
  expect(impactAsync.mock.calls).toEqual([['light']]);
});

test('a failed load offers a retry that opens the app', async () => {
  jest.spyOn(fakeAsyncStorage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
  await renderApp('/');
  await pressControl('Retry');
  expect(screen.getAllByRole('tab')).toHaveLength(5);
});

test('a render error shows the error boundary', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  const bmiSpy = jest.spyOn(bmi, 'estimateBmi').mockImplementation(() => {
    throw new Error('Injected render error');
  });
  await renderApp('/');
  bmiSpy.mockRestore();
  consoleSpy.mockRestore();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});
