import {CHARACTER_KEYS, type CharacterKey} from './characters';
import type {InputKind} from './input';

export const MAX_PROFILE_COUNT = 4;
export const MAX_NAME_LENGTH = 20;
const MAX_AGE_YEARS = 100;
export const DAILY_GOAL_MINUTES = {
  minimum: 5,
  maximum: 60,
  default: 10,
} as const;

export interface ProfileDetails {
  readonly name: string;
  readonly avatarCharacter: CharacterKey;
  readonly birthYear: number | null;
}

export interface Profile extends ProfileDetails {
  readonly id: string;
  readonly dailyGoalMinutes: number;
  readonly inputPreference: InputKind;
  /** Epoch milliseconds. */
  readonly createdAt: number;
}

export type NameError = 'empty' | 'tooLong';

const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u2060\u3164\ufeff]/g;
/** Joiners are kept for emoji and some scripts, but are no name by themselves. */
const BLANK_NAME = /^[\u200d\s\u200c]*$/;

/** Composes accents, trims, and collapses inner white space. */
export function normalizeName(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
}

export function getNameError(text: string): NameError | null {
  const name = normalizeName(text);
  if (BLANK_NAME.test(name)) {
    return 'empty';
  }
  return [...name].length > MAX_NAME_LENGTH ? 'tooLong' : null;
}

export function getEarliestBirthYear(currentYear: number): number {
  return currentYear - MAX_AGE_YEARS;
}

/** Returns the year, null for a blank field, or 'invalid'. */
export function parseBirthYear(
  text: string,
  currentYear: number,
): number | null | 'invalid' {
  const digits = text.normalize('NFKC').trim();
  if (digits === '') {
    return null;
  }
  const year = Number(digits);
  const isPossible =
    year >= getEarliestBirthYear(currentYear) && year <= currentYear;
  return /^\d{4}$/.test(digits) && isPossible ? year : 'invalid';
}

export function findUnusedAvatar(profiles: readonly Profile[]): CharacterKey {
  const isUnused = (key: CharacterKey) =>
    profiles.every(profile => profile.avatarCharacter !== key);
  return CHARACTER_KEYS.find(isUnused) ?? 'do';
}
