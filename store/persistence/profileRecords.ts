import * as v from 'valibot';
import type {LocalDate} from '../../domain/calendar';
import {CHARACTER_KEYS} from '../../domain/characters';
import {GAME_IDS, type GameId} from '../../domain/games/gameId';
import {INPUT_KINDS} from '../../domain/input';
import type {PieceRef} from '../../domain/play/pieceRef';
import {STAR_COUNTS} from '../../domain/play/scoring';
import type {PracticeWeek} from '../../domain/practice/practiceWeek';
import {DAILY_GOAL_MINUTES, type Profile} from '../../domain/profile';
import {BADGES, type PieceProgress} from '../../domain/progress/pieceProgress';
import {countSchema, createRangeSchema, localDateSchema} from './fieldSchemas';
import type {RecordDefinition} from './recordStore';

export const PROFILE_KEY_PREFIX = 'profile/';

/** Every key of a profile starts with it, which is how deletion finds them. */
export function getProfileKeyPrefix(profileId: string): string {
  return `${PROFILE_KEY_PREFIX}${profileId}/`;
}

const profileSchema = v.object({
  id: v.string(),
  name: v.string(),
  avatarCharacter: v.picklist(CHARACTER_KEYS),
  birthYear: v.nullable(v.number()),
  dailyGoalMinutes: createRangeSchema(
    DAILY_GOAL_MINUTES.minimum,
    DAILY_GOAL_MINUTES.maximum,
  ),
  inputPreference: v.picklist(INPUT_KINDS),
  createdAt: v.number(),
});

export function getProfileRecord(profileId: string): RecordDefinition<Profile> {
  return {
    key: `${getProfileKeyPrefix(profileId)}details`,
    schema: profileSchema,
  };
}

const pieceProgressSchema = v.object({
  bestStars: v.picklist(STAR_COUNTS),
  attempts: v.number(),
  failureStreak: v.number(),
  lastPlayedAt: v.number(),
  lastDurationMs: v.number(),
  firstPassedOn: v.nullable(localDateSchema),
  stickerAwardedAt: v.nullable(v.number()),
  badges: v.array(v.picklist(BADGES)),
});

export function getPieceRecord(
  profileId: string,
  {kind, id}: Pick<PieceRef, 'kind' | 'id'>,
): RecordDefinition<PieceProgress> {
  return {
    key: `${getProfileKeyPrefix(profileId)}${kind}/${id}`,
    schema: pieceProgressSchema,
  };
}

const practiceWeekSchema = v.object({
  sessions: v.array(
    v.object({id: v.string(), date: localDateSchema, activeMs: countSchema}),
  ),
  celebratedDates: v.array(localDateSchema),
  missCountByKey: v.record(v.string(), countSchema),
});

export function getWeekRecord(
  profileId: string,
  weekStart: LocalDate,
): RecordDefinition<PracticeWeek> {
  return {
    key: `${getProfileKeyPrefix(profileId)}week/${weekStart}`,
    schema: practiceWeekSchema,
  };
}

/** A game that the child has not finished has no entry. */
export type BestScores = Readonly<Partial<Record<GameId, number>>>;

const bestScoresSchema = v.record(v.picklist(GAME_IDS), countSchema);

export function getBestScoresRecord(
  profileId: string,
): RecordDefinition<BestScores> {
  return {
    key: `${getProfileKeyPrefix(profileId)}bestScores`,
    schema: bestScoresSchema,
  };
}

const introductionsSchema = v.array(v.string());

/** The practice modes and games that have been explained to the child. */
export function getIntroductionsRecord(
  profileId: string,
): RecordDefinition<readonly string[]> {
  return {
    key: `${getProfileKeyPrefix(profileId)}introductions`,
    schema: introductionsSchema,
  };
}
