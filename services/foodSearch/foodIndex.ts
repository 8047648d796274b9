import SearchableMap from 'minisearch/SearchableMap';

import { calculateRelevance, type DocumentTerms } from './ranking';
import { findFuzzyTermMatches, findTermMatches, type TermMatches } from './termMatching';
import { processInSlices } from './timeSlices';
import { tokenizeLabels, tokenizeText } from './tokenize';

export type SearchDocument = {
  id: string;
  name: string;
  brand?: string | null;
  /** Other names of the food. Each ranks like the name. */
  aliases?: readonly string[];
  /** Added to the relevance, which ranges from 0 to 10. */
  boost?: number;
};

export type FoodIndex = {
  /**
   * Makes the index hold exactly these documents, which are compared by reference. Works in time
   * slices. Concurrent calls are applied in call order.
   */
  syncDocuments(documents: readonly SearchDocument[]): Promise<void>;
  /** All matching ids, best first. A blank query gives []. */
  searchIds(query: string): string[];
};

type IndexEntry = DocumentTerms & { document: SearchDocument };
type SearchResult = { id: string; name: string; score: number };

const STOP_WORDS = new Set(['and', 'in', 'of', 'the', 'with']);

export function createFoodIndex(): FoodIndex {
  const entriesById = new Map<string, IndexEntry>();
  const entriesByTerm = new SearchableMap<Set<IndexEntry>>();
  let lastSync = Promise.resolve();

  function removeEntry(entry: IndexEntry): void {
    entriesById.delete(entry.document.id);
    for (const term of entry.terms) {
      const entries = entriesByTerm.get(term);
      entries?.delete(entry);
      if (entries?.size === 0) entriesByTerm.delete(term);
    }
  }

  function upsertDocument(document: SearchDocument): void {
    const previousEntry = entriesById.get(document.id);
    if (previousEntry?.document === document) return;
    if (previousEntry) removeEntry(previousEntry);

    const entry = createEntry(document);
    entriesById.set(document.id, entry);
    for (const term of entry.terms) entriesByTerm.fetch(term, () => new Set()).add(entry);
  }

  async function applyDocuments(documents: readonly SearchDocument[]): Promise<void> {
    const ids = new Set(documents.map((document) => document.id));
    const staleEntries = [...entriesById.values()].filter((entry) => !ids.has(entry.document.id));
    await processInSlices(staleEntries, removeEntry);
    await processInSlices(documents, upsertDocument);
  }

  /** The entries that match every query term. */
  function findEntries(queryMatches: TermMatches[]): IndexEntry[] {
    let intersection: Set<IndexEntry> | undefined;
    for (const matches of queryMatches) {
      const entries = new Set<IndexEntry>();
      for (const term of matches.keys()) {
        for (const entry of entriesByTerm.get(term) ?? []) {
          if (!intersection || intersection.has(entry)) entries.add(entry);
        }
      }
      intersection = entries;
    }
    return [...(intersection ?? [])];
  }

  function searchTerms(queryTerms: string[], findMatches: typeof findTermMatches): SearchResult[] {
    const queryMatches = queryTerms.map((term) => findMatches(entriesByTerm, term));
    return findEntries(queryMatches).map((entry) =>
      createResult(entry, calculateRelevance(entry, queryTerms, queryMatches)),
    );
  }

  function searchSubstring(text: string): SearchResult[] {
    return [...entriesById.values()]
      .filter((entry) => entry.document.name.includes(text))
      .map((entry) => createResult(entry, 0));
  }

  function findResults(query: string): SearchResult[] {
    if (query === '') return [];
    const queryTerms = removeStopWords(tokenizeText(query));
    // A query of only punctuation, such as "%", has no terms.
    if (queryTerms.length === 0) return searchSubstring(query);

    const results = searchTerms(queryTerms, findTermMatches);
    return results.length > 0 ? results : searchTerms(queryTerms, findFuzzyTermMatches);
  }

  return {
    syncDocuments(documents) {
      lastSync = lastSync.then(() => applyDocuments(documents));
      return lastSync;
    },
    searchIds: (query) =>
      findResults(query.trim())
        .sort(compareResults)
        .map((result) => result.id),
  };
}

function createEntry(document: SearchDocument): IndexEntry {
  const { name, brand, aliases = [] } = document;
  const terms = new Set(tokenizeText([name, brand ?? '', ...aliases].join(' ')));
  return {
    document,
    terms: [...terms],
    labels: tokenizeLabels(name, aliases).map(removeStopWords),
  };
}

/** Returns `terms` unchanged when all are stop words, since "in" may be the start of "instant". */
function removeStopWords(terms: string[]): string[] {
  const significantTerms = terms.filter((term) => !STOP_WORDS.has(term));
  return significantTerms.length > 0 ? significantTerms : terms;
}

function createResult({ document }: IndexEntry, relevance: number): SearchResult {
  return { id: document.id, name: document.name, score: relevance + (document.boost ?? 0) };
}

function compareResults(first: SearchResult, second: SearchResult): number {
  if (first.score !== second.score) return first.score > second.score ? -1 : 1;
  return first.name.length - second.name.length || (first.id < second.id ? -1 : 1);
}
