import { Asset } from 'expo-asset';
import { CameraView } from 'expo-camera';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

const DECODER_OVERRIDES = { locateFile: () => Asset.fromModule(decoderAsset).uri };

/** Points the decoder at the app's own asset instead of a CDN. False when there is no camera. */
export async function prepareScanner(): Promise<boolean> {
  if (!(await CameraView.isAvailableAsync())) return false;
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: DECODER_OVERRIDES });
  return true;
}

export const openPermissionSettings = null;
