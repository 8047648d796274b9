import type { Recipe, RecipeDraft } from '../recipe';
import type { BackupSection, UserData } from './backupFile';
import {
  mergeById,
  mergeEntries,
  mergeProfile,
  type MergeCounts,
  type Winner,
} from './mergeRecords';

export type RestorePlan = {
  /** The records to upsert by id. */
  writes: UserData;
  writeCount: number;
  conflictCount: number;
  counts: Record<BackupSection, MergeCounts>;
};

/** A draft older than its saved recipe would reopen the editor with outdated content. */
function omitSupersededDrafts(
  drafts: readonly RecipeDraft[],
  recipes: readonly Recipe[],
): RecipeDraft[] {
  const savedAtById = new Map(recipes.map((recipe) => [recipe.id, recipe.updatedAt]));
  return drafts.filter((draft) => draft.updatedAt >= (savedAtById.get(draft.id) ?? ''));
}

/** Never deletes a record. Planning again after applying `writes` gives no writes. */
export function planRestore(
  current: UserData,
  backup: UserData,
  winner: Winner,
  createId: () => string,
): RestorePlan {
  const profile = mergeProfile(current.profile, backup.profile, winner);
  const entries = mergeEntries(current.entries, backup.entries, winner, createId);
  const products = mergeById(current.products, backup.products, winner);
  const recipes = mergeById(current.recipes, backup.recipes, winner);
  const backupDrafts = omitSupersededDrafts(backup.drafts, current.recipes);
  const drafts = mergeById(current.drafts, backupDrafts, winner);
  const plans = [profile, entries, products, recipes, drafts];

  return {
    writes: {
      profile: profile.writes[0] ?? null,
      entries: entries.writes,
      products: products.writes,
      recipes: recipes.writes,
      drafts: drafts.writes,
    },
    writeCount: plans.reduce((sum, plan) => sum + plan.writes.length, 0),
    conflictCount: plans.reduce((sum, plan) => sum + plan.counts.conflicting, 0),
    counts: {
      profile: profile.counts,
      entries: entries.counts,
      products: products.counts,
      recipes: recipes.counts,
      drafts: drafts.counts,
    },
  };
}
