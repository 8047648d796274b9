import { isDescriptor } from './descriptors';

const STOP_WORDS = new Set(['and', 'in', 'of', 'the', 'with']);

const MIN_COMPOUND_PART_LENGTH = 3;

/** Keeps a lone "in", which may be the start of "instant". */
export function removeStopWords(terms: string[]): string[] {
  return removeTermsUnlessAll(terms, (term) => STOP_WORDS.has(term));
}

/** Other readings of a query that has no results, most literal first. */
export function getQueryAlternatives(
  terms: string[],
  isIndexed: (term: string) => boolean,
): string[][] {
  const alternatives: string[][] = [];
  terms.forEach((term, index) => {
    const precedingTerms = terms.slice(0, index);
    const nextTerm = terms[index + 1];
    // "pine apple" for "pineapple".
    if (nextTerm)
      alternatives.push([...precedingTerms, term + nextTerm, ...terms.slice(index + 2)]);
    // "peanutbutter" for "peanut butter".
    for (const parts of splitCompound(term, isIndexed)) {
      alternatives.push([...precedingTerms, ...parts, ...terms.slice(index + 1)]);
    }
  });
  // "organic banana" for "banana".
  return [...alternatives, removeTermsUnlessAll(terms, isDescriptor)];
}

function splitCompound(term: string, isIndexed: (term: string) => boolean): string[][] {
  return Array.from(term, (_, index) => [term.slice(0, index), term.slice(index)]).filter((parts) =>
    parts.every((part) => part.length >= MIN_COMPOUND_PART_LENGTH && isIndexed(part)),
  );
}

function removeTermsUnlessAll(terms: string[], isRemoved: (term: string) => boolean): string[] {
  const remainingTerms = terms.filter((term) => !isRemoved(term));
  return remainingTerms.length > 0 ? remainingTerms : terms;
}
