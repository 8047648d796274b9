import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import { useBrowserBack } from '@/hooks/useBrowserBack';

export type ModalLayerProps = { title: string; onClose: () => void; children: ReactNode };

/** Draws above everything, traps the focus, and closes on Back. Visible while mounted. */
export function ModalLayer({ title, onClose, children }: ModalLayerProps) {
  useBrowserBack(true, onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
