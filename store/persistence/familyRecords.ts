import * as v from 'valibot';
import {PRODUCT_TYPES} from '../../domain/entitlement/entitlement';
import type {EntitlementCache} from '../../domain/entitlement/entitlementCache';
import {INPUT_KINDS, MAX_TUNING_OFFSET_CENTS} from '../../domain/input';
import type {GateState} from '../../domain/parentGate';
import type {ReminderSettings} from '../../domain/reminders';
import {countSchema, createRangeSchema} from './fieldSchemas';
import type {RecordDefinition} from './recordStore';

/** Raise it, with a migration, whenever a stored record changes incompatibly. */
export const SCHEMA_VERSION = 1;

export const SCHEMA_VERSION_RECORD: RecordDefinition<number> = {
  key: 'schemaVersion',
  schema: countSchema,
};

const profileIndexSchema = v.object({
  profileIds: v.array(v.string()),
  /** Profiles whose keys are still being removed. */
  deletedProfileIds: v.array(v.string()),
});
export type ProfileIndex = v.InferOutput<typeof profileIndexSchema>;

export const PROFILE_INDEX_RECORD: RecordDefinition<ProfileIndex> = {
  key: 'family/profileIndex',
  schema: profileIndexSchema,
};

const settingsSchema = v.object({
  /** A new profile starts with it. */
  latestInputPreference: v.picklist(INPUT_KINDS),
  hasOfferedInputSetup: v.boolean(),
  tuningOffsetCents: createRangeSchema(
    -MAX_TUNING_OFFSET_CENTS,
    MAX_TUNING_OFFSET_CENTS,
  ),
  /** For MIDI keyboards without speakers. */
  playsMidiKeySounds: v.boolean(),
});
export type FamilySettings = v.InferOutput<typeof settingsSchema>;

export const SETTINGS_RECORD: RecordDefinition<FamilySettings> = {
  key: 'family/settings',
  schema: settingsSchema,
};

export const REMINDERS_RECORD: RecordDefinition<ReminderSettings> = {
  key: 'family/reminders',
  schema: v.object({
    enabled: v.boolean(),
    days: v.array(createRangeSchema(1, 7)),
    time: v.pipe(v.string(), v.isoTime()),
  }),
};

export const ENTITLEMENT_RECORD: RecordDefinition<EntitlementCache> = {
  key: 'family/entitlement',
  schema: v.object({
    active: v.boolean(),
    productType: v.picklist([...PRODUCT_TYPES, 'none']),
    expiresAt: v.nullable(v.number()),
    checkedAt: v.number(),
    uncheckedMs: v.number(),
    observedAt: v.number(),
    wasEverActive: v.boolean(),
    latestSubscription: v.optional(v.picklist(['monthly', 'yearly'])),
  }),
};

export const GATE_RECORD: RecordDefinition<GateState> = {
  key: 'family/gate',
  schema: v.object({
    wrongAnswerCount: countSchema,
    blockedAt: v.nullable(v.number()),
  }),
};

/** The count of records that were set aside and that the parent has not acknowledged. */
export const UNREADABLE_COUNT_RECORD: RecordDefinition<number> = {
  key: 'family/unreadableCount',
  schema: countSchema,
};
