import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, gradients, sizes } from '@/constants/theme';

import { KeyboardAvoider } from './KeyboardAvoider';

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
    // The keyboard covers the bottom inset, which the offset subtracts.
    <KeyboardAvoider
      testID="screen-frame"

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
    </KeyboardAvoider>
  );
}

const styles = StyleSheet.create({
  screen: { overflow: 'hidden', backgroundColor: colors.ground },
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
