import type { JournalEntry } from '../journalEntry';
import type { Profile } from '../profile';

/** The side whose value is kept where both sides have one. */
export type Winner = 'current' | 'incoming';

/**
 * How an incoming record relates to the current data. It does not depend on the winner.
 * `completed`: it only fills empty fields. `conflicting`: both sides have different values.
 */
export type MergeOutcome = 'added' | 'completed' | 'conflicting' | 'unchanged';

export type MergeCounts = Record<MergeOutcome, number>;

export type MergePlan<RecordType> = {
  /** Only the records that are new or changed. */
  writes: RecordType[];
  conflicts: RecordType[];
  counts: MergeCounts;
};

type RecordMerge<RecordType> = { outcome: MergeOutcome; record: RecordType; isChanged: boolean };

const METADATA_KEYS = ['id', 'createdAt', 'updatedAt'];

/** Deep equality that ignores key order and `METADATA_KEYS`. */
function hasSameContent(first: unknown, second: unknown): boolean {
  if (typeof first !== 'object' || typeof second !== 'object' || !first || !second) {
    return first === second;
  }
  return Object.keys({ ...first, ...second })
    .filter((key) => !METADATA_KEYS.includes(key))
    .every((key) => hasSameContent(Reflect.get(first, key), Reflect.get(second, key)));
}

function fillEmptyFields<RecordType extends object>(
  record: RecordType,
  fallback: RecordType,
): RecordType {
  const filledFields = Object.entries(record).filter(([, value]) => value !== null && value !== '');
  return { ...fallback, ...Object.fromEntries(filledFields) };
}

/** Merges field by field, so that a value on only one side is always kept. */
function mergeFields<RecordType extends object>(
  current: RecordType,
  incoming: RecordType,
  winner: Winner,
): RecordMerge<RecordType> {
  const mergedByWinner = {
    current: fillEmptyFields(current, incoming),
    incoming: fillEmptyFields(incoming, current),
  };
  const record = mergedByWinner[winner];
  const isChanged = !hasSameContent(record, current);
  if (!hasSameContent(mergedByWinner.current, mergedByWinner.incoming)) {
    return { outcome: 'conflicting', record, isChanged };
  }
  return { outcome: isChanged ? 'completed' : 'unchanged', record, isChanged };
}

function createPlan<RecordType>(merges: readonly RecordMerge<RecordType>[]): MergePlan<RecordType> {
  const counts: MergeCounts = { added: 0, completed: 0, conflicting: 0, unchanged: 0 };
  const writes: RecordType[] = [];
  const conflicts: RecordType[] = [];
  for (const { outcome, record, isChanged } of merges) {
    counts[outcome] += 1;
    if (isChanged) writes.push(record);
    if (outcome === 'conflicting') conflicts.push(record);
  }
  return { writes, conflicts, counts };
}

export function mergeProfile(
  current: Profile | null,
  incoming: Profile | null,
  winner: Winner,
): MergePlan<Profile> {
  if (!incoming) return createPlan([]);
  if (!current) return createPlan([{ outcome: 'added', record: incoming, isChanged: true }]);
  return createPlan([mergeFields(current, incoming, winner)]);
}

/** Combines entries that share a date. The first one wins. */
function indexByDate(entries: readonly JournalEntry[]): Map<string, JournalEntry> {
  const entriesByDate = new Map<string, JournalEntry>();
  for (const entry of entries) {
    const firstEntry = entriesByDate.get(entry.date);
    entriesByDate.set(entry.date, firstEntry ? fillEmptyFields(firstEntry, entry) : entry);
  }
  return entriesByDate;
}

/** Matches entries by date, because the journal has one entry per date. */
export function mergeByDate(
  current: readonly JournalEntry[],
  incoming: readonly JournalEntry[],
  winner: Winner,
  createId: () => string,
): MergePlan<JournalEntry> {
  const currentByDate = indexByDate(current);
  const usedIds = new Set(current.map((entry) => entry.id));

  const merges = [...indexByDate(incoming).values()].map((entry): RecordMerge<JournalEntry> => {
    const match = currentByDate.get(entry.date);
    if (match) {
      return mergeFields(match, { ...entry, id: match.id, createdAt: match.createdAt }, winner);
    }
    // If the id is in use on another date, writing it would overwrite that day.
    const id = usedIds.has(entry.id) ? createId() : entry.id;
    usedIds.add(id);
    return { outcome: 'added', record: { ...entry, id }, isChanged: true };
  });
  return createPlan(merges);
}

/** Matches records by id. The winner's record is kept whole. */
export function mergeById<RecordType extends { id: string }>(
  current: readonly RecordType[],
  incoming: readonly RecordType[],
  winner: Winner,
): MergePlan<RecordType> {
  const currentById = new Map(current.map((record) => [record.id, record]));
  const incomingById = new Map(incoming.map((record) => [record.id, record]));

  const merges = [...incomingById.values()].map((record): RecordMerge<RecordType> => {
    const match = currentById.get(record.id);
    if (!match) return { outcome: 'added', record, isChanged: true };
    if (hasSameContent(match, record)) return { outcome: 'unchanged', record, isChanged: false };
    return { outcome: 'conflicting', record, isChanged: winner === 'incoming' };
  });
  return createPlan(merges);
}
