import { Linking } from 'react-native';

/** The decoder is built in on iOS and Android, where a missing camera is reported at mount. */
export async function prepareScanner(): Promise<boolean> {
  return true;
}

/** Null where the app cannot open the system's permission settings. */
export const openPermissionSettings: (() => void) | null = () => void Linking.openSettings();
