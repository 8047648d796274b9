import type { ReactNode } from 'react';

import { DiscardDialog } from '@/components/common/DiscardDialog';
import type { ExitGuard } from '@/hooks/useExitGuard';

import { ScreenFrame } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';

type FormScreenProps = {
  title: string;
  exitGuard: ExitGuard;
  headerAction?: ReactNode;
  onDiscard?: () => void;
  children: ReactNode;
};

/** A route that opens over the tabs and asks before discarding unsaved work. */
export function FormScreen({
  title,
  exitGuard,
  headerAction,
  onDiscard,
  children,
}: FormScreenProps) {
  function discardChanges() {
    onDiscard?.();
    exitGuard.approveExit();
  }

  return (
    <ScreenFrame>
      <ScreenHeader title={title} action={headerAction} onBack={exitGuard.requestExit} />
      {children}
      {exitGuard.isAsking && (
        <DiscardDialog onDiscard={discardChanges} onCancel={exitGuard.cancelExit} />
      )}
    </ScreenFrame>
  );
}
