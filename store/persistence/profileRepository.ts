import {DAILY_GOAL_MINUTES, type Profile} from '../../domain/profile';
import {PROFILE_INDEX_RECORD, type ProfileIndex} from './familyRecords';
import {
  getProfileKeyPrefix,
  getProfileRecord,
  PROFILE_KEY_PREFIX,
} from './profileRecords';
import type {RecordStore} from './recordStore';

/** The index spares a launch from listing every key. Only a missing or unreadable one is rebuilt. */
function readIndex(records: RecordStore): ProfileIndex {
  const storedIndex = records.read(PROFILE_INDEX_RECORD);
  if (storedIndex) {
    return storedIndex;
  }
  const keyIds = records
    .listKeys(PROFILE_KEY_PREFIX)
    .flatMap(key => key.split('/').slice(1, 2));
  const index = {profileIds: [...new Set(keyIds)], deletedProfileIds: []};
  records.write(PROFILE_INDEX_RECORD, index);
  return index;
}

/** Stands in for unreadable details, so that the child's progress stays reachable. */
function createRecoveredProfile(id: string): Profile {
  return {
    id,
    name: '?',
    avatarCharacter: 'do',
    birthYear: null,
    dailyGoalMinutes: DAILY_GOAL_MINUTES.default,
    inputPreference: 'screen',
    createdAt: 0,
  };
}

function finishDeletions(records: RecordStore) {
  const index = readIndex(records);
  if (index.deletedProfileIds.length === 0) {
    return;
  }
  index.deletedProfileIds
    .flatMap(profileId => records.listKeys(getProfileKeyPrefix(profileId)))
    .forEach(key => records.remove(key));
  records.write(PROFILE_INDEX_RECORD, {...index, deletedProfileIds: []});
}

/** A deletion on a full disk removes a profile's keys, but cannot rewrite the index. */
function hasRecords(records: RecordStore, profileId: string): boolean {
  return (
    records.read(getProfileRecord(profileId)) !== undefined ||
    records.listKeys(getProfileKeyPrefix(profileId)).length > 0
  );
}

export function loadProfiles(records: RecordStore): Profile[] {
  finishDeletions(records);
  const index = readIndex(records);
  const profileIds = index.profileIds.filter(id => hasRecords(records, id));
  if (profileIds.length < index.profileIds.length) {
    records.write(PROFILE_INDEX_RECORD, {...index, profileIds});
  }
  return profileIds.map(
    id => records.read(getProfileRecord(id)) ?? createRecoveredProfile(id),
  );
}

export function saveProfile(records: RecordStore, profile: Profile) {
  const index = readIndex(records);
  if (index.profileIds.includes(profile.id)) {
    records.write(getProfileRecord(profile.id), profile);
    return;
  }
  // Marked as deleted until it is listed, so that an interrupted creation leaves no name behind.
  records.write(PROFILE_INDEX_RECORD, {
    ...index,
    deletedProfileIds: [...index.deletedProfileIds, profile.id],
  });
  records.write(getProfileRecord(profile.id), profile);
  records.write(PROFILE_INDEX_RECORD, {
    ...index,
    profileIds: [...index.profileIds, profile.id],
  });
}

/** Marks the profile first, so that `loadProfiles` finishes a deletion that was interrupted. */
export function removeProfile(records: RecordStore, profileId: string) {
  const {profileIds, deletedProfileIds} = readIndex(records);
  records.write(PROFILE_INDEX_RECORD, {
    profileIds: profileIds.filter(id => id !== profileId),
    deletedProfileIds: [...deletedProfileIds, profileId],
  });
  finishDeletions(records);
}
