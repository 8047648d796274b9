import { DarkTheme, Stack, ThemeProvider, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { ToastProvider } from '@/components/common/ToastProvider';
import { FailureScreen } from '@/components/layout/FailureScreen';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { StoreLoadBoundary } from '@/components/layout/StoreLoadBoundary';
import { useResourcePreload } from '@/components/layout/useResourcePreload';
import { strings } from '@/constants/i18n';
import { colors } from '@/constants/theme';
import { useAppStartup } from '@/hooks/useAppStartup';
import { useAppStore } from '@/store/useAppStore';

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.ground },
};

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return <FailureScreen {...strings.common.crash} onRetry={retry} />;
}

export default function RootLayout() {
  const hasStarted = useAppStartup();
  const loadStatus = useAppStore((state) => state.loadStatus);
  const loadRecords = useAppStore((state) => state.loadRecords);
  useResourcePreload(hasStarted && loadStatus === 'ready');

  if (!hasStarted) return null;
  if (loadStatus === 'failed' || loadStatus === 'newerVersion') {
    return <FailureScreen {...strings.storage[loadStatus]} onRetry={() => loadRecords('all')} />;
  }
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="light" />
      <ToastProvider>
        <Stack
          screenOptions={{ headerShown: false }}
          screenLayout={({ route, children }) => (
            <StoreLoadBoundary allowsPartialData={route.name === '(tabs)'} frame={ScreenFrame}>
              {children}
            </StoreLoadBoundary>
          )}
        />
      </ToastProvider>
    </ThemeProvider>
  );
}
