import uuid from 'react-native-uuid';
import {
  DAILY_GOAL_MINUTES,
  MAX_PROFILE_COUNT,
  type Profile,
  type ProfileDetails,
} from '../../domain/profile';
import type {InputKind} from '../../domain/input';
import type {SliceContext} from '../appState';
import {
  loadProfiles,
  removeProfile,
  saveProfile,
} from '../persistence/profileRepository';

export interface ProfileSlice {
  readonly profiles: readonly Profile[];
  /** Returns null when the family already has `MAX_PROFILE_COUNT` profiles. */
  createProfile(details: ProfileDetails): Profile | null;
  updateProfile(
    profileId: string,
    changes: Partial<Omit<Profile, 'id' | 'createdAt'>>,
  ): void;
  setInputPreference(profileId: string, inputPreference: InputKind): void;
  deleteProfile(profileId: string): void;
}

export function createProfileSlice({
  records,
  clock,
  get,
  set,
}: SliceContext): ProfileSlice {
  function storeProfile(profile: Profile) {
    saveProfile(records, profile);
    set({profiles: loadProfiles(records)});
  }

  return {
    profiles: loadProfiles(records),

    createProfile(details) {
      if (get().profiles.length >= MAX_PROFILE_COUNT) {
        return null;
      }
      const profile = {
        ...details,
        id: uuid.v4(),
        dailyGoalMinutes: DAILY_GOAL_MINUTES.default,
        inputPreference: get().settings.latestInputPreference,
        createdAt: clock.getDate().getTime(),
      };
      storeProfile(profile);
      return profile;
    },

    updateProfile(profileId, changes) {
      const profile = get().profiles.find(({id}) => id === profileId);
      if (!profile) {
        throw new Error(`No profile has profileId "${profileId}"`);
      }
      storeProfile({...profile, ...changes});
    },

    setInputPreference(profileId, inputPreference) {
      get().updateProfile(profileId, {inputPreference});
      get().updateSettings({latestInputPreference: inputPreference});
      if (profileId === get().activeProfileId) {
        get().selectInputKind(inputPreference);
      }
    },

    deleteProfile(profileId) {
      removeProfile(records, profileId);
      const {activeProfileId} = get();
      set({
        profiles: loadProfiles(records),
        activeProfileId: activeProfileId === profileId ? null : activeProfileId,
      });
    },
  };
}
