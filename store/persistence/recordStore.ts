import {parseJson, pipe, safeParse, string, type GenericSchema} from 'valibot';
import type {KeyValueStore} from '../../services/storage/KeyValueStore';

export const UNREADABLE_KEY_SUFFIX = '/unreadable';

export interface RecordDefinition<Value> {
  readonly key: string;
  readonly schema: GenericSchema<unknown, Value>;
}

export interface RecordStoreListener {
  /** The record at `key` failed validation and was moved to `key + UNREADABLE_KEY_SUFFIX`. */
  onUnreadable(key: string): void;
  onUnsavedChange(hasUnsavedWrites: boolean): void;
}

/** Validated JSON records. A write that fails stays readable in memory and is retried. */
export interface RecordStore {
  /** Returns the same object until the record is written again. */
  read<Value>(record: RecordDefinition<Value>): Value | undefined;
  write<Value>(record: RecordDefinition<Value>, value: Value): void;
  listKeys(prefix: string): string[];
  remove(key: string): void;
  retryWrites(): void;
}

export function createRecordStore(
  storage: KeyValueStore,
  listener: RecordStoreListener,
): RecordStore {
  const cache = new Map<string, unknown>();
  /** Applied in order, so that a later write never lands without an earlier one. Null removes the key. */
  const pendingWrites = new Map<string, string | null>();
  let hasUnsavedWrites = false;

  function applyPendingWrites(): boolean {
    try {
      for (const [key, json] of pendingWrites) {
        if (json === null) {
          storage.remove(key);
        } else {
          storage.setString(key, json);
        }
        pendingWrites.delete(key);
      }
      return true;
    } catch {
      return false;
    }
  }

  function flushWrites() {
    const hasFailed = !applyPendingWrites();
    if (hasFailed !== hasUnsavedWrites) {
      hasUnsavedWrites = hasFailed;
      listener.onUnsavedChange(hasFailed);
    }
  }

  function loadRecord<Value>({
    key,
    schema,
  }: RecordDefinition<Value>): Value | undefined {
    const json = storage.getString(key);
    if (json === undefined) {
      return undefined;
    }
    const result = safeParse(pipe(string(), parseJson(), schema), json);
    if (result.success) {
      return result.output;
    }
    pendingWrites.set(key + UNREADABLE_KEY_SUFFIX, json).set(key, null);
    flushWrites();
    listener.onUnreadable(key);
    return undefined;
  }

  return {
    read<Value>(record: RecordDefinition<Value>) {
      if (!cache.has(record.key)) {
        cache.set(record.key, loadRecord(record));
      }
      return cache.get(record.key) as Value | undefined;
    },
    write({key}, value) {
      cache.set(key, value);
      pendingWrites.set(key, JSON.stringify(value));
      flushWrites();
    },
    listKeys(prefix) {
      const keys = new Set([...storage.getAllKeys(), ...pendingWrites.keys()]);
      return [...keys].filter(key => key.startsWith(prefix));
    },
    remove(key) {
      cache.set(key, undefined);
      pendingWrites.set(key, null);
      flushWrites();
    },
    retryWrites: flushWrites,
  };
}
