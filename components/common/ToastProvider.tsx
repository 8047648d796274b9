import { useMemo, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { ToastContext, type Toast, type ToastControls } from '@/hooks/useToast';

import { ToastBar } from './ToastBar';

type ToastProviderProps = { children: ReactNode };

type QueuedToast = Toast & { id: number };

/** Consecutive undoable toasts stack up, so that each can be undone in turn. */
function pushToast(toasts: QueuedToast[], toast: Toast): QueuedToast[] {
  const keptToasts = toast.onUndo ? toasts.filter(({ onUndo }) => onUndo) : [];
  return [...keptToasts, { ...toast, id: (toasts.at(-1)?.id ?? 0) + 1 }];
}

export function ToastProvider({ children }: ToastProviderProps) {
  const [toasts, setToasts] = useState<QueuedToast[]>([]);
  const toast = toasts.at(-1);
  const [offsets, setOffsets] = useState<{ height: number }[]>([]);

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
        {toast !== undefined && (
          <View style={[styles.area, { marginBottom: offsets.at(-1)?.height }]}>
            <ToastBar
              key={toast.id}
              message={toast.message}
              onUndo={toast.onUndo && undoAction}
              onTimeout={controls.hideToast}
            />
          </View>
        )}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  area: { flex: 1, pointerEvents: 'box-none' },
});
