import type {KeyValueStore} from '../services/storage/KeyValueStore';

export function createFakeKeyValueStore(
  initialEntries: Record<string, string> = {},
) {
  const entries = new Map(Object.entries(initialEntries));
  let remainingWriteCount = Infinity;
  let isDiskFull = false;

  function countWrite(key: string) {
    if (remainingWriteCount <= 0) {
      throw new Error(`Could not write key "${key}"`);
    }
    remainingWriteCount -= 1;
  }

  const store: KeyValueStore = {
    getString: key => entries.get(key),
    setString(key, value) {
      if (isDiskFull) {
        throw new Error(`No space is left for key "${key}"`);
      }
      countWrite(key);
      entries.set(key, value);
    },
    remove(key) {
      countWrite(key);
      entries.delete(key);
    },
    getAllKeys: () => [...entries.keys()],
  };

  return {
    ...store,
    getEntries: () => Object.fromEntries(entries),
    /** Every write after the next `writeCount` fails, as after a kill. */
    limitWrites(writeCount: number) {
      remainingWriteCount = writeCount;
    },
    /** While the disk is full, no value can be stored, but keys can be removed. */
    setDiskFull(isFull: boolean) {
      isDiskFull = isFull;
    },
  };
}
