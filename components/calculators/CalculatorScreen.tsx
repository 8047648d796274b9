import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { ResultCard } from '@/components/common/ResultCard';
import { InnerScreen } from '@/components/layout/InnerScreen';
import { PinnedBar } from '@/components/layout/PinnedBar';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { useCalculatorForm } from '@/hooks/useCalculatorForm';

import { Disclaimer } from './Disclaimer';
import { ProfileBanner } from './ProfileBanner';

type CalculatorScreenProps = {
  title: string;
  result: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
};

export function CalculatorScreen({ title, result, footer, children }: CalculatorScreenProps) {
  const form = useCalculatorForm();
  return (
    <FormProvider {...form}>
      <InnerScreen title={title} parentHref="/">
        <PinnedBar>
          <ResultCard>{result}</ResultCard>
        </PinnedBar>
        <ScrollContent>
          <ProfileBanner hasUnsavedInput={form.formState.isDirty} />
          {children}
          <Disclaimer />
        </ScrollContent>
        {footer}
      </InnerScreen>
    </FormProvider>
  );
}
