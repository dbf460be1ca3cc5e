import {isPlanActive} from '../domain/entitlement/entitlementCache';
import {isGoalReached} from '../domain/practice/practiceWeek';
import type {Profile} from '../domain/profile';
import type {AccessContext} from '../domain/progress/access';
import type {AppState} from './appState';

export function selectActiveProfile(state: AppState): Profile | undefined {
  return state.profiles.find(profile => profile.id === state.activeProfileId);
}

/** For actions that only a child's screens call. */
export function requireActiveProfileId(state: AppState): string {
  if (state.activeProfileId === null) {
    throw new Error('activeProfileId is null: no profile has been picked');
  }
  return state.activeProfileId;
}

export function selectHasPlan(state: AppState): boolean {
  return isPlanActive(state.entitlement);
}

/** Returns a new object, so wrap it in `useShallow` to subscribe. */
export function selectAccessContext(state: AppState): AccessContext {
  return {lessons: state.progress.lesson, hasPlan: selectHasPlan(state)};
}

export function selectIsCelebrationDue(state: AppState): boolean {
  const profile = selectActiveProfile(state);
  const {activeSeconds, isCelebrated} = state.today;
  return (
    profile !== undefined &&
    !isCelebrated &&
    isGoalReached(activeSeconds, profile.dailyGoalMinutes)
  );
}
