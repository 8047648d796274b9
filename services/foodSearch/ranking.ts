import type { TermMatches } from './termMatching';

export type ParsedQuery = { terms: string[]; matches: TermMatches[] };

const WEIGHTS = {
  /** How exactly the query terms match, anywhere in the document. */
  matchQuality: 4,
  /** How much of a label the query covers. */
  labelCoverage: 5,
  /** How much of the query that label covers. */
  queryCoverage: 1,
  /** Separates labels with the same terms, such as "milk chocolate" and "chocolate milk". */
  exactPhrase: 1,
};

/**
 * Label coverage puts the plain food first: "egg" covers all of "Egg", half of "Egg noodles" and
 * none of "Bagels, egg". `qualitySum` adds the document's best match for each query term.
 */
export function calculateRelevance(
  labels: string[][],
  qualitySum: number,
  query: ParsedQuery,
): number {
  let bestLabelScore = 0;
  for (const label of labels) bestLabelScore = Math.max(bestLabelScore, scoreLabel(label, query));
  return (WEIGHTS.matchQuality * qualitySum) / query.terms.length + bestLabelScore;
}

/** The relevance for a query of exactly `term`. An inexact match scales it by its quality. */
export function calculateTermRelevance(labels: string[][], term: string): number {
  return calculateRelevance(labels, 1, { terms: [term], matches: [new Map([[term, 1]])] });
}

function scoreLabel(label: string[], query: ParsedQuery): number {
  let qualitySum = 0;
  for (const matches of query.matches) {
    let bestQuality = 0;
    for (const term of label) bestQuality = Math.max(bestQuality, matches.get(term) ?? 0);
    qualitySum += bestQuality;
  }
  return (
    WEIGHTS.labelCoverage * Math.min(qualitySum / label.length, 1) +
    (WEIGHTS.queryCoverage * qualitySum) / query.terms.length +
    (isSamePhrase(label, query.terms) ? WEIGHTS.exactPhrase : 0)
  );
}

function isSamePhrase(label: string[], queryTerms: string[]): boolean {
  return (
    queryTerms.length > 1 &&
    label.length === queryTerms.length &&
    label.every((term, index) => term === queryTerms[index])
  );
}
