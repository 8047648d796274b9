import { getDocumentAsync } from 'expo-document-picker';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { useAppStore } from '@/store/useAppStore';

import backup from '../fixtures/backup-v1.json';
import { fakeAsyncStorage, storedItems } from '../support/fakeAsyncStorage';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const BACKUP_RECORD_COUNT = 6;

/** File contents by URI. */
const mockFiles = new Map();
const mockReadBytes = jest.fn(async (uri) => new TextEncoder().encode(mockFiles.get(uri)));

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class FakePath {
    constructor(...segments) {
      this.uri = segments.join('/');
      this.exists = true;
      this.size = mockFiles.get(this.uri)?.length;
    }
    create() {}
    write(text) {
      mockFiles.set(this.uri, text);
    }
    bytes() {
      return mockReadBytes(this.uri);
    }
    delete() {
      for (const uri of mockFiles.keys()) if (uri.startsWith(this.uri)) mockFiles.delete(uri);
    }
  }
  return { File: FakePath, Directory: FakePath, Paths: { cache: 'file:///cache' } };
});

beforeEach(() => mockFiles.clear());

async function chooseFile(buttonName, text) {
  const uri = 'file:///cache/DocumentPicker/copy';
  mockFiles.set(uri, text);
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri, name: 'file' }] });
  await pressControl(buttonName);
}

test('Back up shares every record as a JSON file', async () => {
  let sharedText;
  shareAsync.mockImplementationOnce(async (uri) => (sharedText = mockFiles.get(uri)));
  await renderApp('/profile', backup);
  await pressControl('Back up');

  expect(JSON.parse(sharedText)).toEqual({ ...backup, createdAt: expect.any(String) });
});

test.each([
  ['Yes, I saved it', /^Last backup/],
  ['Not this time', 'No backup yet'],
])('answering "%s" after the share sheet shows %s', async (answer, expectedStatus) => {
  await renderApp('/profile', backup);
  await pressControl('Back up');
  await pressControl(answer);
  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

test('a double tap on Back up opens one share sheet', async () => {
  await renderApp('/profile', backup);
  fireEvent.press(screen.getByRole('button', { name: /^Back up/ }));
  await pressControl('Back up');
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('a failed share is reported and does not count as a backup', async () => {
  shareAsync.mockRejectedValueOnce(new Error('No space left on device'));
  await renderApp('/profile', backup);
  await pressControl('Back up');

  expect(screen.getByText('The file could not be made')).toBeOnTheScreen();
  expect(useAppStore.getState().usage.lastBackupAt).toBeNull();
});

test('a shared file is deleted at once on iOS and after ten minutes on Android', async () => {
  await renderApp('/profile', backup);
  await pressControl('Export journal');
  expect(shareAsync).toHaveBeenCalledTimes(1);
  expect(mockFiles.size).toBe(Platform.OS === 'android' ? 1 : 0);

  await advanceTime(10 * 60 * 1000);
  expect(mockFiles.size).toBe(0);
});

test('erasing deletes a shared file at once', async () => {
  await renderApp('/profile', backup);
  await pressControl('Export journal');
  await pressControl('Erase all data');
  await pressControl('', 'checkbox');
  await pressControl('Erase everything');
  expect(mockFiles.size).toBe(0);
});

test('a restore that is interrupted is completed by a second one', async () => {
  await renderApp('/profile');
  jest.spyOn(fakeAsyncStorage, 'multiSet').mockImplementationOnce(async (pairs) => {
    pairs.slice(0, 2).forEach(([key, value]) => storedItems.set(key, value));
    throw new Error('Process killed');
  });
  await chooseFile('Restore', JSON.stringify(backup));
  await pressControl('Restore backup');
  expect(storedItems.size).toBe(2);

  await act(() => useAppStore.getState().loadRecords('all'));
  await chooseFile('Restore', JSON.stringify(backup));
  await pressControl('Restore backup');
  expect(storedItems.size).toBe(BACKUP_RECORD_COUNT);
});

test('a picked CSV file is imported and its copy is deleted', async () => {
  await renderApp('/journal/import');
  await chooseFile('Choose file', '\uFEFFDate;Weight (kg);Note\n20.05.2025;71,5;Café');
  await pressControl('Import 1 entry');

  expect(Object.values(useAppStore.getState().entries)).toMatchObject([
    { date: '2025-05-20', weightKg: 71.5, note: 'Café' },
  ]);
  expect(mockFiles.size).toBe(0);
});

test('a file over 20 MB is refused without being read', async () => {
  await renderApp('/journal/import');
  await chooseFile('Choose file', 'a'.repeat(20 * 1024 * 1024 + 1));

  expect(screen.getByText(/The limit is 20 MB/)).toBeOnTheScreen();
  expect(mockReadBytes).not.toHaveBeenCalled();
});

test('cancelling the picker keeps the preview', async () => {
  await renderApp('/journal/import');
  await chooseFile('Choose file', 'Date,Weight (kg)\n2025-05-20,71');
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await pressControl('Choose file');
  expect(screen.getByRole('button', { name: 'Import 1 entry' })).toBeEnabled();
});
