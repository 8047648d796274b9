import { strings } from '@/constants/i18n';
import { formatGrams, UNKNOWN_VALUE } from '@/constants/i18n/format';
import type { Substitution } from '@/domain/substitution';

export function formatReplacementGrams(substitution: Substitution | null): string {
  if (substitution === null) return UNKNOWN_VALUE;
  if (substitution.rangeStatus === 'belowMinimum') return strings.substitute.belowOneGramShort;
  return formatGrams(substitution.replacementGrams);
}
