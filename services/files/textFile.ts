export const MAX_FILE_MEGABYTES = 20;
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

/** `uti` is the Uniform Type Identifier that iOS uses instead of a MIME type. */
export const FILE_TYPES = {
  json: { mimeType: 'application/json', uti: 'public.json' },
  csv: { mimeType: 'text/csv', uti: 'public.comma-separated-values-text' },
} as const;
export type FileExtension = keyof typeof FILE_TYPES;

export type FileError = 'tooLarge' | 'notUtf8' | 'unreadable';

export type PickResult =
  | { status: 'picked'; name: string; text: string }
  | { status: 'cancelled' }
  | { status: 'failed'; error: FileError };

/** "unknown": a share sheet does not report whether the user cancelled it. */
export type ShareOutcome = 'downloaded' | 'unknown';

/** The platform's way of exchanging files with the user. */
export type FileTransfer = {
  pickTextFile: () => Promise<PickResult>;
  /** Rejects if the file could not be created or shared. */
  shareTextFile: (
    baseName: string,
    extension: FileExtension,
    text: string,
  ) => Promise<ShareOutcome>;
  /** Deletes every copy that picking or sharing left in the app's cache. */
  deleteTemporaryFiles: () => void;
};

type UnreadFile = { name: string; byteCount: number; readBytes: () => Promise<Uint8Array> };

/** Checks the size before reading. Rejects if `readBytes` does. */
export async function readTextFile({
  name,
  byteCount,
  readBytes,
}: UnreadFile): Promise<PickResult> {
  if (byteCount > MAX_FILE_BYTES) return { status: 'failed', error: 'tooLarge' };

  const bytes = await readBytes();
  try {
    return {
      status: 'picked',
      name,
      text: new TextDecoder('utf-8', { fatal: true }).decode(bytes),
    };
  } catch {
    return { status: 'failed', error: 'notUtf8' };
  }
}
