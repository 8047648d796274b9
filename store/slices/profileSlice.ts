import { getTimestamp } from '@/domain/dates';
import type { Profile } from '@/domain/profile';

import type { SliceCreator } from '../appState';

export type ProfileSlice = {
  saveProfile: (profile: Omit<Profile, 'updatedAt'>) => Promise<boolean>;
};

export const createProfileSlice: SliceCreator<ProfileSlice> = (_set, get) => ({
  saveProfile: (profile) =>
    get().commitPatch({ profile: { ...profile, updatedAt: getTimestamp() } }),
});
