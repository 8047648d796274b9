import type { Product } from '../food';
import type { JournalEntry } from '../journalEntry';
import type { Profile } from '../profile';
import type { Recipe, RecipeDraft } from '../recipe';
import type { UserData } from './backupFile';
import { mergeByDate, mergeById, mergeProfile, type MergePlan, type Winner } from './mergeRecords';

export type RestorePlan = {
  sections: {
    profile: MergePlan<Profile>;
    entries: MergePlan<JournalEntry>;
    products: MergePlan<Product>;
    recipes: MergePlan<Recipe>;
    drafts: MergePlan<RecipeDraft>;
  };
  /** The records to upsert by id. */
  writes: UserData;
  writeCount: number;
  conflictCount: number;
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
  const backupDrafts = omitSupersededDrafts(backup.drafts, current.recipes);
  const sections = {
    profile: mergeProfile(current.profile, backup.profile, winner),
    entries: mergeByDate(current.entries, backup.entries, winner, createId),
    products: mergeById(current.products, backup.products, winner),
    recipes: mergeById(current.recipes, backup.recipes, winner),
    drafts: mergeById(current.drafts, backupDrafts, winner),
  };
  const plans = Object.values(sections);

  return {
    sections,
    writes: {
      profile: sections.profile.writes[0] ?? null,
      entries: sections.entries.writes,
      products: sections.products.writes,
      recipes: sections.recipes.writes,
      drafts: sections.drafts.writes,
    },
    writeCount: plans.reduce((sum, plan) => sum + plan.writes.length, 0),
    conflictCount: plans.reduce((sum, plan) => sum + plan.conflicts.length, 0),
  };
}
