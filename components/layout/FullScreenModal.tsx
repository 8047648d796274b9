import { ModalLayer, type ModalLayerProps } from './ModalLayer';
import { ScreenFrame } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';

/** A full-screen step that keeps the state of the route beneath it. Visible while mounted. */
export function FullScreenModal({ title, onClose, children }: ModalLayerProps) {
  return (
    <ModalLayer title={title} onClose={onClose}>
      <ScreenFrame isModal>
        <ScreenHeader title={title} onBack={onClose} />
        {children}
      </ScreenFrame>
    </ModalLayer>
  );
}
