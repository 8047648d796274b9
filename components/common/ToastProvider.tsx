import { useMemo, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { strings } from '@/constants/i18n';
import { radii, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { ToastContext, type Toast, type ToastControls } from '@/hooks/useToast';

import { AppText } from './AppText';
import { Button } from './Button';
import { Row } from './Flex';
import { usePaperOverlays } from './usePaperOverlays';

type ToastProviderProps = { children: ReactNode };

type QueuedToast = Toast & { id: number };

const MESSAGE_DURATION_MS = 2500;
const UNDO_DURATION_MS = 8000;

/** Consecutive undoable toasts stack up, so that each can be undone in turn. */
function pushToast(toasts: QueuedToast[], toast: Toast): QueuedToast[] {
  const keptToasts = toast.onUndo ? toasts.filter(({ onUndo }) => onUndo) : [];
  return [...keptToasts, { ...toast, id: (toasts.at(-1)?.id ?? 0) + 1 }];
}

export function ToastProvider({ children }: ToastProviderProps) {
  const overlays = usePaperOverlays().value;
  const { columnStyle } = useLayoutMetrics();
  const [toasts, setToasts] = useState<QueuedToast[]>([]);
  const toast = toasts.at(-1);
  const [offsets, setOffsets] = useState<{ height: number }[]>([]);

  useAnnouncement(toast?.message);

  const controls = useMemo<ToastControls>(
    () => ({
      showToast: (next) => setToasts((current) => pushToast(current, next)),
      hideToast: () => setToasts([]),
      addBottomOffset(height) {
        const offset = { height };
        setOffsets((current) => [...current, offset]);
        return () => setOffsets((current) => current.filter((other) => other !== offset));
      },
    }),
    [],
  );

  function undoAction() {
    setToasts(toasts.slice(0, -1));
    toast?.onUndo?.();
  }

  return (
    <ToastContext value={controls}>
      {children}
      {/* Always mounted, so that it receives a keyboard that opened before the toast. */}
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        {overlays !== null && toast !== undefined && (
          <View style={[styles.area, { marginBottom: offsets.at(-1)?.height }]}>
            <overlays.PaperSnackbar
              key={toast.id}
              visible
              role="status"
              duration={toast.onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS}
              onDismiss={() => setToasts([])}
              wrapperStyle={columnStyle}
              style={styles.snackbar}
              contentStyle={styles.content}
            >
              <Row>
                <AppText variant="label" numberOfLines={2} style={styles.message}>
                  {toast.message}
                </AppText>
                {toast.onUndo && (
                  <Button label={strings.common.undo} variant="text" onPress={undoAction} />
                )}
              </Row>
            </overlays.PaperSnackbar>
          </View>
        )}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  area: { flex: 1, pointerEvents: 'box-none' },
  snackbar: { alignItems: 'center', marginHorizontal: 0, borderRadius: radii.sm },
  content: { marginVertical: space.xxs, marginRight: space.xxs },
  message: { flex: 1 },
});
