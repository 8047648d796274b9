import type { Portion } from '@/domain/food';
import { isInRange, LIMITS } from '@/domain/limits';

import { applyRules, type RewriteRule } from './rewriteRules';

const MAX_LABEL_LENGTH = 26;

// The weight of these is a yield from a purchased amount, not something that a cook measures out.
const YIELD_PATTERN =
  /(from|of) 1 (lb|pound)|^1 unit|yields|yield after|amount to make|\brecipe\b/i;

// A restated weight is not a household measure: "45 g", "3.527 oz".
const WEIGHT_PATTERN = /^(\d+ (g|grams)|\d*\.\d{2,} oz)\b/;

const LABEL_RULES: RewriteRule[] = [
  [/\(.*/, ''],
  // Brand names.
  [/\b(figaroo|donettes|chiclets|cheez-its|goldfish|crispy crowns|bakers)\b/, ''],
  [/(?<=envelope).*/, ''],
  [/nlea serving/, 'serving'],
  [/\b(nfs|nlea)\b|, excluding refuse|,? without refuse|, regular$/g, ''],
  // Dimensions and equivalent amounts.
  [/,[^,]*\d.*/, ''],
  [/(?<=[a-z]) (approx\.? |about )?[\d.].*/, ''],
  [/, or /, ' or '],
  [/tablespoons?/, 'tbsp'],
  [/teaspoons?/, 'tsp'],
  [/, total can contents/, ''],
  [/milliliter/, 'ml'],
  [/pattie\b/, 'patty'],
  [/drained solids/, 'drained'],
  [/sweetpotato/, 'sweet potato'],
  [/^(1 (?:individual|small|medium|large)), /, '$1 '],
  [/^(\d*)\.5 /, '$1 1/2 '],
  [/^(\d*)\.25 /, '$1 1/4 '],
  [/^(\d*)\.75 /, '$1 3/4 '],
  [/^(\d*)\.33+ /, '$1 1/3 '],
  [/^(\d*)\.6[67]+ /, '$1 2/3 '],
  [/^\.2 /, '1/5 '],
  [/^\.167 /, '1/6 '],
  [/^\.125 /, '1/8 '],
  [/^\./, '0.'],
];

/** The portions that are valid amounts, with short, distinct labels. */
export function formatPortions(sourcePortions: readonly Portion[]): Portion[] {
  const portions = sourcePortions
    .filter(
      ({ label, grams }) =>
        isInRange(grams, LIMITS.grams) && !YIELD_PATTERN.test(label) && !WEIGHT_PATTERN.test(label),
    )
    .map(({ label, grams }) => ({ label: formatLabel(label), grams }))
    .filter(({ label }) => /^\d.* [a-z]/.test(label) && label.length <= MAX_LABEL_LENGTH);
  return portions.filter(
    (portion) => portion === portions.find(({ label }) => label === portion.label),
  );
}

function formatLabel(sourceLabel: string): string {
  const label = applyRules(sourceLabel.toLowerCase(), LABEL_RULES);
  return label.length <= MAX_LABEL_LENGTH ? label : label.replace(/,.*/, '');
}
