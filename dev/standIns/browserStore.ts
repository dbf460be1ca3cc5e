import type {KeyValueStore} from '../../services/storage/KeyValueStore';

export const browserStore: KeyValueStore = {
  getString: key => localStorage.getItem(key) ?? undefined,
  setString: (key, value) => localStorage.setItem(key, value),
  remove: key => localStorage.removeItem(key),
  getAllKeys: () => Object.keys(localStorage),
};
