import type SearchableMap from 'minisearch/SearchableMap';

import { getEquivalentTerms, getImpliedTerms } from './termVariants';

/** Indexed terms, each with the quality of its match from 0 to 1. */
export type TermMatches = Map<string, number>;

const MATCH_QUALITY = { exact: 1, implied: 0.8, prefix: 0.7, oneEdit: 0.6, twoEdits: 0.35 };

const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 7;
// The edit-distance matrix grows with the square of the term length.
const MAX_LENGTH_FOR_EDITS = 30;

export function findTermMatches<T>(dictionary: SearchableMap<T>, queryTerm: string): TermMatches {
  const matches: TermMatches = new Map();
  addMatches(matches, getEquivalentTerms(queryTerm), MATCH_QUALITY.exact);
  addMatches(matches, getImpliedTerms(queryTerm), MATCH_QUALITY.implied);
  addMatches(matches, dictionary.atPrefix(queryTerm).keys(), MATCH_QUALITY.prefix);
  return matches;
}

/** The matches of `findTermMatches`, and the terms of which `queryTerm` may be a misspelling. */
export function findFuzzyTermMatches<T>(
  dictionary: SearchableMap<T>,
  queryTerm: string,
): TermMatches {
  const matches = findTermMatches(dictionary, queryTerm);
  const { length } = queryTerm;
  if (length < MIN_LENGTH_FOR_ONE_EDIT || length > MAX_LENGTH_FOR_EDITS || /\d/.test(queryTerm)) {
    return matches;
  }

  // Levenshtein distance counts a transposition as two edits, but it is one typo.
  const transpositions = getTranspositions(queryTerm).flatMap(getEquivalentTerms);
  addMatches(matches, transpositions, MATCH_QUALITY.oneEdit);

  const maxDistance = length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  for (const [term, [, distance]] of dictionary.fuzzyGet(queryTerm, maxDistance)) {
    const quality = distance === 2 ? MATCH_QUALITY.twoEdits : MATCH_QUALITY.oneEdit;
    addMatches(matches, getEquivalentTerms(term), quality);
  }
  // A misspelled singular of a term that is indexed only as a plural: "lentel" for "lentils".
  addMatches(matches, dictionary.fuzzyGet(`${queryTerm}s`, 1).keys(), MATCH_QUALITY.oneEdit);
  return matches;
}

/** Records `quality` for each of `terms`, unless the term already has a higher one. */
function addMatches(matches: TermMatches, terms: Iterable<string>, quality: number): void {
  for (const term of terms) matches.set(term, Math.max(quality, matches.get(term) ?? 0));
}

function getTranspositions(term: string): string[] {
  return Array.from(
    { length: term.length - 1 },
    (_, index) =>
      term.slice(0, index) + term.charAt(index + 1) + term.charAt(index) + term.slice(index + 2),
  );
}
