import {createMMKV} from 'react-native-mmkv';
import type {KeyValueStore} from './KeyValueStore';

/**
 * Uses MMKV's default directory, which AppDelegate.swift and data_extraction_rules.xml
 * exclude from backups.
 */
export function createKeyValueStore(): KeyValueStore {
  // The default strategy discards every record after a checksum error.
  const storage = createMMKV({
    id: 'solfari',
    recoveryStrategy: 'recover-on-error',
  });
  return {
    getString: key => storage.getString(key),
    // MMKV throws when it cannot store the value, for example on a full disk.
    setString: (key, value) => storage.set(key, value),
    remove(key) {
      // MMKV returns false both for an absent key and for a failed write.
      if (!storage.remove(key) && storage.contains(key)) {
        throw new Error(`MMKV did not remove key "${key}"`);
      }
    },
    getAllKeys: () => storage.getAllKeys(),
  };
}
