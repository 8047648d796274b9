import type { Href } from 'expo-router';
import type { ReactNode } from 'react';

import { useGoBack } from '@/hooks/useGoBack';

import { ScreenFrame } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';

type InnerScreenProps = {
  title: string;
  /** Where Back leads when the screen was opened by a link. */
  parentHref: Href;
  headerAction?: ReactNode;
  children: ReactNode;
};

/** A route that opens over the tabs. */
export function InnerScreen({ title, parentHref, headerAction, children }: InnerScreenProps) {
  const goBack = useGoBack(parentHref);
  return (
    <ScreenFrame>
      <ScreenHeader title={title} action={headerAction} onBack={goBack} />
      {children}
    </ScreenFrame>
  );
}
