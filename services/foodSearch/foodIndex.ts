import SearchableMap from 'minisearch/SearchableMap';

import { mapInSlices } from '@/domain/timeSlices';

import { getQueryAlternatives, removeStopWords } from './queryAlternatives';
import { calculateRelevance, calculateTermRelevance } from './ranking';
import { findFuzzyTermMatches, findTermMatches, type TermMatches } from './termMatching';
import { tokenizeLabels, tokenizeText } from './tokenize';

export type SearchDocument = {
  id: string;
  name: string;
  brand?: string | null;
  /** Other names of the food. Each ranks like the name. */
  aliases?: readonly string[];
  /** Added to the relevance, which ranges from 0 to 11. */
  boost?: number;
};

export type FoodIndex<Item> = {
  /**
   * Makes the index hold exactly these documents, which are compared by reference. Works in time
   * slices. Concurrent calls are applied in call order.
   */
  syncDocuments(documents: readonly Item[]): Promise<void>;
  /** All matching documents, best first. A blank query gives []. */
  searchDocuments(query: string): Item[];
};

type IndexEntry<Item = SearchDocument> = {
  document: Item;
  /** Every term that finds the document. */
  terms: string[];
  /** The terms of its base name and of each alias. */
  labels: string[][];
  /** Orders equal scores: the shorter name first, then the earlier insertion. */
  tieBreaker: number;
};

type SearchResult<Item = SearchDocument> = { document: Item; score: number; tieBreaker: number };

// Bounds the work for pasted text.
const MAX_QUERY_TERM_COUNT = 12;

const INSERTION_INDEX_LIMIT = 1_000_000;

export function createFoodIndex<Item extends SearchDocument>(): FoodIndex<Item> {
  type Entry = IndexEntry<Item>;
  type Result = SearchResult<Item>;

  const entriesById = new Map<string, Entry>();
  // Each entry maps to its relevance for a query of exactly that term.
  const entriesByTerm = new SearchableMap<Map<Entry, number>>();
  let insertionCount = 0;
  let lastSync = Promise.resolve();

  function removeEntry(entry: Entry): void {
    entriesById.delete(entry.document.id);
    for (const term of entry.terms) {
      const entries = entriesByTerm.get(term);
      entries?.delete(entry);
      if (entries?.size === 0) entriesByTerm.delete(term);
    }
  }

  function upsertDocument(document: Item): void {
    const previousEntry = entriesById.get(document.id);
    if (previousEntry?.document === document) return;
    if (previousEntry) removeEntry(previousEntry);

    const entry = createEntry(document, insertionCount++);
    entriesById.set(document.id, entry);
    for (const term of entry.terms) {
      const entries = entriesByTerm.fetch(term, () => new Map());
      entries.set(entry, calculateTermRelevance(entry.labels, term));
    }
  }

  async function applyDocuments(documents: readonly Item[]): Promise<void> {
    const ids = new Set(documents.map((document) => document.id));
    const staleEntries = [...entriesById.values()].filter((entry) => !ids.has(entry.document.id));
    await mapInSlices(staleEntries, removeEntry);
    await mapInSlices(documents, upsertDocument);
  }

  /** The entries that match every query term, each with the sum of its best match qualities. */
  function findEntries(queryMatches: TermMatches[]): Map<Entry, number> {
    let qualitySums = new Map<Entry, number>();
    queryMatches.forEach((matches, termIndex) => {
      const nextSums = new Map<Entry, number>();
      matches.forEach((quality, term) => {
        entriesByTerm.get(term)?.forEach((_relevance, entry) => {
          const previousSum = termIndex === 0 ? 0 : qualitySums.get(entry);
          if (previousSum === undefined) return;
          nextSums.set(entry, Math.max(previousSum + quality, nextSums.get(entry) ?? 0));
        });
      });
      qualitySums = nextSums;
    });
    return qualitySums;
  }

  /** Uses the relevance stored at indexing, since one letter can match half of the documents. */
  function searchSingleTerm(matches: TermMatches): Result[] {
    const relevances = new Map<Entry, number>();
    matches.forEach((quality, term) => {
      entriesByTerm.get(term)?.forEach((relevance, entry) => {
        relevances.set(entry, Math.max(quality * relevance, relevances.get(entry) ?? 0));
      });
    });
    const results: Result[] = [];
    relevances.forEach((relevance, entry) => results.push(createResult(entry, relevance)));
    return results;
  }

  function searchTerms(terms: string[], findMatches: typeof findTermMatches): Result[] {
    const query = { terms, matches: terms.map((term) => findMatches(entriesByTerm, term)) };
    const [firstMatches] = query.matches;
    if (firstMatches && terms.length === 1) return searchSingleTerm(firstMatches);

    const results: Result[] = [];
    findEntries(query.matches).forEach((qualitySum, entry) => {
      results.push(createResult(entry, calculateRelevance(entry.labels, qualitySum, query)));
    });
    return results;
  }

  function searchSubstring(text: string): Result[] {
    return [...entriesById.values()]
      .filter((entry) => entry.document.name.includes(text))
      .map((entry) => createResult(entry, 0));
  }

  function findResults(query: string): Result[] {
    if (query === '') return [];
    const distinctTerms = [...new Set(tokenizeText(query))];
    const queryTerms = removeStopWords(distinctTerms).slice(0, MAX_QUERY_TERM_COUNT);
    // A query of only punctuation, such as "%", has no terms.
    if (queryTerms.length === 0) return searchSubstring(query);

    const results = searchTerms(queryTerms, findTermMatches);
    if (results.length > 0) return results;

    for (const terms of getQueryAlternatives(queryTerms, (term) => entriesByTerm.has(term))) {
      const alternativeResults = searchTerms(terms, findTermMatches);
      if (alternativeResults.length > 0) return alternativeResults;
    }
    return searchTerms(queryTerms, findFuzzyTermMatches);
  }

  return {
    syncDocuments(documents) {
      lastSync = lastSync.then(() => applyDocuments(documents));
      return lastSync;
    },
    searchDocuments: (query) =>
      findResults(query.trim())
        .sort(compareResults)
        .map((result) => result.document),
  };
}

function createEntry<Item extends SearchDocument>(
  document: Item,
  insertionIndex: number,
): IndexEntry<Item> {
  const { name, brand, aliases = [] } = document;
  const terms = new Set(tokenizeText([name, brand ?? '', ...aliases].join(' ')));
  return {
    document,
    terms: [...terms],
    labels: tokenizeLabels(name, aliases).map(removeStopWords),
    tieBreaker: name.length * INSERTION_INDEX_LIMIT + insertionIndex,
  };
}

function createResult<Item extends SearchDocument>(
  { document, tieBreaker }: IndexEntry<Item>,
  relevance: number,
): SearchResult<Item> {
  return { document, score: relevance + (document.boost ?? 0), tieBreaker };
}

function compareResults(first: SearchResult, second: SearchResult): number {
  if (first.score !== second.score) return first.score > second.score ? -1 : 1;
  return first.tieBreaker - second.tieBreaker;
}
