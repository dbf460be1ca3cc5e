import {parseJson, pipe, safeParse, string, type GenericSchema} from 'valibot';
import type {KeyValueStore} from '../../services/storage/KeyValueStore';

const UNREADABLE_KEY_SUFFIX = '/unreadable';

export interface RecordDefinition<Value> {
  readonly key: string;
  readonly schema: GenericSchema<unknown, Value>;
}

export interface RecordStoreListener {
  /**
   * A record failed validation and was copied to its key plus `UNREADABLE_KEY_SUFFIX`. The
   * original is removed after this call, so a kill cannot drop a report that the call writes.
   */
  onUnreadable(): void;
  onUnsavedChange(hasUnsavedWrites: boolean): void;
}

/** Validated JSON records. A write that fails stays readable in memory and is retried. */
export interface RecordStore {
  /** Returns the same object until the record is written again. */
  read<Value>(record: RecordDefinition<Value>): Value | undefined;
  write<Value>(record: RecordDefinition<Value>, value: Value): void;
  listKeys(prefix: string): string[];
  /** Goes ahead of writes that have failed, because it may free the space that they need. */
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

  function queueWrite(key: string, json: string | null) {
    // A Map keeps the position of an existing key.
    pendingWrites.delete(key);
    pendingWrites.set(key, json);
  }

  /** Returns whether the write succeeded. Otherwise it stays in `pendingWrites`. */
  function applyWrite(key: string, json: string | null): boolean {
    try {
      if (json === null) {
        storage.remove(key);
      } else {
        storage.setString(key, json);
      }
      pendingWrites.delete(key);
      return true;
    } catch {
      return false;
    }
  }

  function flushWrites() {
    const hasFailed = [...pendingWrites].some(
      ([key, json]) => !applyWrite(key, json),
    );
    if (hasFailed !== hasUnsavedWrites) {
      hasUnsavedWrites = hasFailed;
      listener.onUnsavedChange(hasFailed);
    }
  }

  function setAsideRecord(key: string, json: string) {
    queueWrite(key + UNREADABLE_KEY_SUFFIX, json);
    listener.onUnreadable();
    const wasRewrittenByListener = cache.get(key) !== undefined;
    if (!wasRewrittenByListener) {
      queueWrite(key, null);
    }
    flushWrites();
  }

  function loadRecord<Value>({key, schema}: RecordDefinition<Value>) {
    cache.set(key, undefined);
    const json = storage.getString(key);
    if (json === undefined) {
      return;
    }
    const result = safeParse(pipe(string(), parseJson(), schema), json);
    if (result.success) {
      cache.set(key, result.output);
    } else {
      setAsideRecord(key, json);
    }
  }

  return {
    read<Value>(record: RecordDefinition<Value>) {
      if (!cache.has(record.key)) {
        loadRecord(record);
      }
      return cache.get(record.key) as Value | undefined;
    },
    write({key}, value) {
      cache.set(key, value);
      queueWrite(key, JSON.stringify(value));
      flushWrites();
    },
    listKeys(prefix) {
      const keys = new Set([...storage.getAllKeys(), ...pendingWrites.keys()]);
      return [...keys].filter(
        key => key.startsWith(prefix) && pendingWrites.get(key) !== null,
      );
    },
    remove(key) {
      cache.set(key, undefined);
      queueWrite(key, null);
      applyWrite(key, null);
      flushWrites();
    },
    retryWrites: flushWrites,
  };
}
