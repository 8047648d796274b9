import { getDocumentAsync } from 'expo-document-picker';

import {
  FILE_TYPES,
  readTextFile,
  type FileExtension,
  type FileTransfer,
  type PickResult,
  type ShareOutcome,
} from './textFile';

// Safari reads the object URL only after the user has confirmed the download.
const OBJECT_URL_LIFETIME_MS = 60_000;

async function pickTextFile(): Promise<PickResult> {
  try {
    const { assets } = await getDocumentAsync({ base64: false });
    const asset = assets?.[0];
    if (!asset?.file) return { status: 'cancelled' };

    const { file, uri } = asset;
    URL.revokeObjectURL(uri);
    return await readTextFile({
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    });
  } catch {
    return { status: 'failed', error: 'unreadable' };
  }
}

async function shareTextFile(
  baseName: string,
  extension: FileExtension,
  text: string,
): Promise<ShareOutcome> {
  const url = URL.createObjectURL(new Blob([text], { type: FILE_TYPES[extension].mimeType }));
  const link = document.createElement('a');
  link.href = url;
  link.download = `${baseName}.${extension}`;
  link.click();
  setTimeout(() => URL.revokeObjectURL(url), OBJECT_URL_LIFETIME_MS);
  return 'downloaded';
}

function deleteTemporaryFiles(): void {
  // A browser reads and downloads files from memory, so there are no copies.
}

export const fileTransfer: FileTransfer = { pickTextFile, shareTextFile, deleteTemporaryFiles };
