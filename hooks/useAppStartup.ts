import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { fonts } from '@/constants/theme';
import { fileTransfer } from '@/services/files/fileTransfer';
import { subscribeToExternalWrites } from '@/store/persistence/platformStorage';
import { useAppStore } from '@/store/useAppStore';

import { useEffectAfterPaint } from './useEffectAfterPaint';

const FONT_SOURCES = {
  [fonts.regular]: PlusJakartaSans_500Medium,
  [fonts.bold]: PlusJakartaSans_700Bold,
  ...Ionicons.font,
};

void SplashScreen.preventAutoHideAsync();

function loadRemainingRecords() {
  void useAppStore.getState().loadRecords('remaining');
}

/** Loads the fonts and the stored data. Returns true once the first screen has what it needs. */
export function useAppStartup(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isStoreLoading = useAppStore((state) => state.loadStatus === 'loading');
  const hasStarted = (areFontsLoaded || fontError !== null) && !isStoreLoading;

  useEffect(() => {
    const { loadRecords, applyExternalWrites } = useAppStore.getState();
    void loadRecords('body');
    fileTransfer.deleteTemporaryFiles();
    return subscribeToExternalWrites(applyExternalWrites);
  }, []);

  useEffect(() => {
    if (hasStarted) SplashScreen.hide();
  }, [hasStarted]);

  useEffectAfterPaint(hasStarted, loadRemainingRecords);

  return hasStarted;
}
