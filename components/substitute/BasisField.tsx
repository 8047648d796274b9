import { useDeferredValue } from 'react';

import { FieldFrame } from '@/components/common/FieldFrame';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { strings } from '@/constants/i18n';
import { BASES } from '@/domain/nutrients';
import { mapKeysToValues } from '@/domain/objects';
import { calculateSubstitution } from '@/domain/substitution';
import type { SwapForm } from '@/hooks/useSwapForm';

import { formatReplacementGrams } from './formatReplacementGrams';

type BasisFieldProps = { form: SwapForm };

/** Chooses the basis. The grams under each one follow after the pinned result is painted. */
export function BasisField({ form: { pair, grams, basis, setBasis } }: BasisFieldProps) {
  const deferredGrams = useDeferredValue(grams);
  const text = strings.substitute;
  const gramsByBasis =
    pair && deferredGrams !== null
      ? mapKeysToValues(BASES, (option) =>
          formatReplacementGrams(calculateSubstitution(pair, deferredGrams, option)),
        )
      : undefined;

  return (
    <FieldFrame label={text.basis}>
      <SegmentedControl
        label={text.basis}
        options={BASES}
        optionLabels={text.bases}
        optionSubtitles={gramsByBasis}
        value={basis}
        onChange={setBasis}
      />
    </FieldFrame>
  );
}
