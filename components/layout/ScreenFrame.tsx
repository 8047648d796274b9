import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, gradients, sizes } from '@/constants/theme';

type ScreenFrameProps = { isModal?: boolean; children: ReactNode };

/** Fills the window with the background and keeps content clear of system bars and the keyboard. */
export function ScreenFrame({ isModal = false, children }: ScreenFrameProps) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };

  return (
    // Android is edge to edge and does not resize the window, so both platforms need padding.
    // The keyboard covers the bottom inset, which the offset subtracts.
    <KeyboardAvoidingView
      testID="screen-frame"
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.screen}
    >
      <LinearGradient colors={gradients.wash} locations={[0, 0.7, 1]} style={styles.wash} />
      <View
        role={isModal ? undefined : 'main'}
        testID="safe-area"
        style={[styles.content, insetStyle]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.ground },
  wash: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: sizes.washHeight,
    maxHeight: '100%',
  },
  content: { flex: 1 },
});
