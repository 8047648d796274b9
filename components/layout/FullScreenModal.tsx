import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import { ScreenFrame } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';

type FullScreenModalProps = {
  title: string;
  onClose: () => void;
  children: ReactNode;
};

/** A full-screen step that keeps the state of the route beneath it. Visible while mounted. */
export function FullScreenModal({ title, onClose, children }: FullScreenModalProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <ScreenFrame isModal>
        <ScreenHeader title={title} onBack={onClose} />
        {children}
      </ScreenFrame>
    </Modal>
  );
}
