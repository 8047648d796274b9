import type { ComponentType } from 'react';

import { Deferred } from '@/components/common/Deferred';
import type { BodyValues } from '@/domain/bodyValues';
import { useCalculatorValues } from '@/hooks/useCalculatorForm';

export type DetailsProps = { values: BodyValues };

type DeferredDetailsProps = { component: ComponentType<DetailsProps> };

/** Passes the form's values to `component` without delaying the pinned result. */
export function DeferredDetails({ component: Details }: DeferredDetailsProps) {
  const values = useCalculatorValues();
  return (
    <Deferred>
      <Details values={values} />
    </Deferred>
  );
}
