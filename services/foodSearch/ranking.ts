import type { TermMatches } from './termMatching';

export type DocumentTerms = {
  /** Every term that finds the document. */
  terms: string[];
  /** The terms of its base name and of each alias. */
  labels: string[][];
};

const QUERY_MATCH_WEIGHT = 4;
const LABEL_COVERAGE_WEIGHT = 5;
// Separates labels with the same terms, such as "milk chocolate" and "chocolate milk".
const EXACT_PHRASE_BONUS = 1;

/**
 * Scores how well a document matches each query term, and how much of a label the query covers.
 * Coverage puts the plain food first: "egg" covers all of "Egg", half of "Egg noodles" and none
 * of "Bagels, egg".
 */
export function calculateRelevance(
  document: DocumentTerms,
  queryTerms: string[],
  queryMatches: TermMatches[],
): number {
  let labelCoverage = 0;
  for (const label of document.labels) {
    labelCoverage = Math.max(labelCoverage, sumMatchQuality(label, queryMatches) / label.length);
  }
  const queryMatch = sumMatchQuality(document.terms, queryMatches) / queryMatches.length;
  const hasExactPhrase = document.labels.some((label) => isSamePhrase(label, queryTerms));
  return (
    QUERY_MATCH_WEIGHT * queryMatch +
    LABEL_COVERAGE_WEIGHT * Math.min(labelCoverage, 1) +
    (hasExactPhrase ? EXACT_PHRASE_BONUS : 0)
  );
}

function isSamePhrase(label: string[], queryTerms: string[]): boolean {
  return (
    queryTerms.length > 1 &&
    label.length === queryTerms.length &&
    label.every((term, index) => term === queryTerms[index])
  );
}

/** Sums, over the query terms, the quality of the best match among `terms`. */
function sumMatchQuality(terms: string[], queryMatches: TermMatches[]): number {
  let sum = 0;
  for (const matches of queryMatches) {
    let bestQuality = 0;
    for (const term of terms) bestQuality = Math.max(bestQuality, matches.get(term) ?? 0);
    sum += bestQuality;
  }
  return sum;
}
