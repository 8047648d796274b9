import type { UserData } from '@/domain/backup/backupFile';
import type { StoredData } from '@/store/storedData';

export function getUserData(data: StoredData): UserData {
  return {
    profile: data.profile,
    entries: Object.values(data.entries),
    products: Object.values(data.products),
    recipes: Object.values(data.recipes),
    drafts: Object.values(data.drafts),
  };
}
