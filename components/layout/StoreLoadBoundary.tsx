import { Fragment, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoadingState } from '@/components/common/LoadingState';
import { strings } from '@/constants/i18n';
import { useAppStore } from '@/store/useAppStore';

type StoreLoadBoundaryProps = {
  /** True for a screen that reads only the profile and the journal, and writes nothing. */
  allowsPartialData: boolean;
  /** Surrounds the loading state. */
  frame?: ComponentType<{ children: ReactNode }>;
  children: ReactNode;
};

/** Mounts a screen only once its records are loaded, so that it never shows or saves part of them. */
export function StoreLoadBoundary({
  allowsPartialData,
  frame: Frame = Fragment,
  children,
}: StoreLoadBoundaryProps) {
  const canMount = useAppStore((state) => allowsPartialData || state.loadStatus === 'ready');
  if (canMount) return children;
  return (
    <Frame>
      <View style={styles.center}>
        <LoadingState label={strings.common.loading} />
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({ center: { flex: 1, justifyContent: 'center' } });
