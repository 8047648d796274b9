import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAvoider } from '@/components/layout/KeyboardAvoider';
import { ModalLayer } from '@/components/layout/ModalLayer';
import { strings } from '@/constants/i18n';
import { colors, radii, sizes, space } from '@/constants/theme';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Flex';
import { usePaperOverlays } from './usePaperOverlays';

type ConfirmDialogProps = {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Null hides the cancel button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  /** A button between confirm and cancel. */
  extraAction?: ReactNode;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
};

/** In points: on iOS, Paper splits the style over two layers, which breaks percentages. */
function useDialogSize() {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  return {
    width: Math.min(width - space.xl, sizes.dialogMaxWidth),
    maxHeight: height - top - bottom - keyboardHeight - space.xl,
  };
}

/** The one dialog. It is visible while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = strings.common.cancel,
  isDestructive,
  isConfirmDisabled,
  extraAction,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  const overlays = usePaperOverlays().value;
  const sizeStyle = useDialogSize();
  if (overlays === null) return null;

  return (
    <ModalLayer title={title} onClose={onCancel}>
      <KeyboardAvoider>
        <Column isFlexible>
          <overlays.PaperDialog visible onDismiss={onCancel} style={[styles.dialog, sizeStyle]}>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <AppText variant="heading" headingLevel={2}>
                {title}
              </AppText>
              {message !== undefined && <AppText color="textSoft">{message}</AppText>}
              {children}
            </ScrollView>
            <Column gap="xs" style={styles.actions}>
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'danger' : 'primary'}
                disabled={isConfirmDisabled}
                onPress={onConfirm}
                style={styles.confirm}
              />
              {extraAction}
              {cancelLabel !== null && (
                <Button label={cancelLabel} variant="text" onPress={onCancel} />
              )}
            </Column>
          </overlays.PaperDialog>
        </Column>
      </KeyboardAvoider>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: radii.xl,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  content: { gap: space.sm, paddingHorizontal: space.lg },
  actions: { padding: space.lg, paddingBottom: space.md },
  confirm: { minHeight: sizes.field },
});
