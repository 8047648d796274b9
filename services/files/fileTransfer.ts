import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import {
  FILE_TYPES,
  readTextFile,
  type FileExtension,
  type FileTransfer,
  type PickResult,
  type ShareOutcome,
} from './textFile';

const SHARE_DIRECTORY_NAME = 'SharedFiles';
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

// On Android, shareAsync resolves while the receiving app may still be reading the file.
const ANDROID_SHARE_RETENTION_MS = 10 * 60 * 1000;

let deletionTimer: ReturnType<typeof setTimeout> | undefined;

function deleteCacheDirectory(name: string): void {
  try {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  } catch (error) {
    // A failed cleanup must not fail the transfer. The next cleanup retries it.
    console.warn(`Failed to delete the cache directory "${name}"`, error);
  }
}

async function pickTextFile(): Promise<PickResult> {
  try {
    // No type filter: Android providers report CSV and JSON under many different MIME types.
    // Android would copy the whole file on the UI thread, before its size is checked.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS !== 'android' });
    const asset = assets?.[0];
    if (!asset) return { status: 'cancelled' };

    const file = new File(asset.uri);
    return await readTextFile({
      name: asset.name,
      byteCount: asset.size ?? file.size,
      readBytes: () => file.bytes(),
    });
  } catch {
    return { status: 'failed', error: 'unreadable' };
  } finally {
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
  }
}

function deleteSharedFiles(): void {
  clearTimeout(deletionTimer);
  deleteCacheDirectory(SHARE_DIRECTORY_NAME);
}

async function shareTextFile(
  baseName: string,
  extension: FileExtension,
  text: string,
): Promise<ShareOutcome> {
  clearTimeout(deletionTimer);
  try {
    const file = new File(Paths.cache, SHARE_DIRECTORY_NAME, `${baseName}.${extension}`);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    const { mimeType, uti } = FILE_TYPES[extension];
    await shareAsync(file.uri, { mimeType, UTI: uti });
    return 'unknown';
  } finally {
    if (Platform.OS === 'android') {
      deletionTimer = setTimeout(deleteSharedFiles, ANDROID_SHARE_RETENTION_MS);
    } else {
      deleteSharedFiles();
    }
  }
}

function deleteTemporaryFiles(): void {
  deleteSharedFiles();
  deleteCacheDirectory(PICKER_DIRECTORY_NAME);
}

export const fileTransfer: FileTransfer = { pickTextFile, shareTextFile, deleteTemporaryFiles };
