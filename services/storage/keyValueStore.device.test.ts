import {createMMKV} from 'react-native-mmkv';
import {createKeyValueStore} from './keyValueStore.device';

jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(
    require('react-native-mmkv/lib/createMMKV/createMockMMKV').createMockMMKV,
  ),
}));

function createFixture() {
  const store = createKeyValueStore();
  store.setString('profile', 'An');
  return {store, storage: createMMKV.mock.results.at(-1).value};
}

it('reads and lists what it stored', () => {
  const {store} = createFixture();
  expect(store.getString('profile')).toBe('An');
  expect(store.getAllKeys()).toEqual(['profile']);
});

it('recovers the records after a checksum error instead of discarding them', () => {
  createKeyValueStore();
  expect(createMMKV).toHaveBeenLastCalledWith(
    expect.objectContaining({recoveryStrategy: 'recover-on-error'}),
  );
});

it('throws when a value was not stored', () => {
  const {store, storage} = createFixture();
  storage.set = () => {
    throw new Error('Failed to set value');
  };
  expect(() => store.setString('profile', 'Binh')).toThrow(
    'Failed to set value',
  );
});

it('removes a key, and accepts removing it again', () => {
  const {store} = createFixture();
  store.remove('profile');
  store.remove('profile');
  expect(store.getAllKeys()).toEqual([]);
});

it('throws when a key was not removed', () => {
  const {store, storage} = createFixture();
  storage.remove = () => false;
  expect(() => store.remove('profile')).toThrow('"profile"');
});
