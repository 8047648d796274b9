import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { strings } from '@/constants/i18n';
import {
  calculateAllSubstitutions,
  findMostPracticalSubstitution,
  type Substitution,
} from '@/domain/substitution';
import { hasFibreCountingConflict } from '@/domain/swapComparison';
import type { SwapForm } from '@/hooks/useSwapForm';

import { formatReplacementGrams } from './formatReplacementGrams';

type SwapAdviceProps = { form: SwapForm };

/** Caveats of the swap, and other bases when the chosen one fails or is impractical. */
export function SwapAdvice({
  form: { pair, grams, basis, substitution, setBasis },
}: SwapAdviceProps) {
  if (pair === null || grams === null) return null;
  const text = strings.substitute;

  function renderBasisButton(alternative: Substitution) {
    const label = text.switchBasis(alternative.basis, formatReplacementGrams(alternative));
    return (
      <Button
        key={label}
        label={label}
        variant="secondary"
        onPress={() => setBasis(alternative.basis)}
      />
    );
  }

  if (substitution === null) {
    const alternatives = calculateAllSubstitutions(pair, grams);
    const message = alternatives.length === 0 ? text.noUsableBasisHint : text.usableBasesHint;
    return <Notice message={message}>{alternatives.map(renderBasisButton)}</Notice>;
  }

  const { rangeStatus, bulkChange } = substitution;
  const practicalSubstitution = findMostPracticalSubstitution(pair, grams);
  return (
    <>
      {rangeStatus !== 'inRange' && (
        <Notice tone="caution" message={text.impracticalHint}>
          {practicalSubstitution && renderBasisButton(practicalSubstitution)}
        </Notice>
      )}
      {bulkChange && <Notice icon="scale-outline" message={text.bulkChanges[bulkChange]} />}
      {hasFibreCountingConflict(pair.original, pair.replacement, basis) && (
        <Notice message={text.fibreCaveat} />
      )}
    </>
  );
}
