import { CameraView, useCameraPermissions, type BarcodeSettings } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { LoadingState } from '@/components/common/LoadingState';
import { strings } from '@/constants/i18n';
import { colors, radii, sizes, space } from '@/constants/theme';
import { openPermissionSettings, prepareScanner } from '@/services/camera/scannerSupport';

import { CameraMessage } from './CameraMessage';

type CameraPanelProps = { onScan: (code: string) => void };

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

export function CameraPanel({ onScan }: CameraPanelProps) {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const [isAvailable, setIsAvailable] = useState<boolean | null>(null);
  const text = strings.products.scanner;

  useEffect(() => {
    if (isAvailable === null) prepareScanner().then(setIsAvailable, () => setIsAvailable(false));
  }, [isAvailable]);

  // The permission may have been granted in the system settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', refreshPermission);
    return () => subscription.remove();
  }, [refreshPermission]);

  if (isAvailable === false) {
    return (
      <CameraMessage status="unavailable">
        <Button label={text.retryCamera} variant="text" onPress={() => setIsAvailable(null)} />
      </CameraMessage>
    );
  }
  if (isAvailable === null || permission === null) return <LoadingState label={text.starting} />;
  if (!permission.granted) {
    return (
      <CameraMessage status={permission.status === 'denied' ? 'denied' : 'undetermined'}>
        {!permission.canAskAgain && openPermissionSettings ? (
          <Button label={text.openSettings} variant="secondary" onPress={openPermissionSettings} />
        ) : (
          <Button label={text.allowCamera} variant="secondary" onPress={requestPermission} />
        )}
      </CameraMessage>
    );
  }

  return (
    <View style={styles.viewfinder}>
      <CameraView
        testID="camera"
        style={StyleSheet.absoluteFill}
        barcodeScannerSettings={BARCODE_SETTINGS}
        onBarcodeScanned={({ data }) => onScan(data)}
        onMountError={() => setIsAvailable(false)}
      />
      <View style={styles.frame} />
      <AppText variant="captionBold" isCentered style={styles.instruction}>
        {text.instruction}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 4 / 3,
    borderRadius: radii.lg,
    overflow: 'hidden',
    backgroundColor: colors.bar,
  },
  frame: {
    flex: 1,
    margin: space.xxl,
    borderRadius: radii.md,
    borderWidth: sizes.focusBorder,
    borderColor: colors.accentLight,
  },
  instruction: { padding: space.sm, backgroundColor: colors.bar },
});
