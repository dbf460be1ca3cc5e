import {number} from 'valibot';
import {createFakeKeyValueStore} from '../../test/keyValueStore.fake';
import {createRecordStore} from './recordStore';

const FIRST_RECORD = {key: 'group/first', schema: number()};
const SECOND_RECORD = {key: 'group/second', schema: number()};

function createRecords(entries = {}) {
  const storage = createFakeKeyValueStore(entries);
  const listener = {onUnreadable: jest.fn(), onUnsavedChange: jest.fn()};
  return {storage, listener, records: createRecordStore(storage, listener)};
}

it('reads an absent record as undefined without a report', () => {
  const {records, listener} = createRecords();
  expect(records.read(FIRST_RECORD)).toBeUndefined();
  expect(listener.onUnreadable).not.toHaveBeenCalled();
});

it('reads a record from storage once', () => {
  const {records, storage} = createRecords({'group/first': '1'});
  const getString = jest.spyOn(storage, 'getString');
  records.read(FIRST_RECORD);
  records.read(FIRST_RECORD);
  expect(getString).toHaveBeenCalledTimes(1);
});

it('reads a removed record as undefined', () => {
  const {records} = createRecords();
  records.write(FIRST_RECORD, 1);
  records.remove(FIRST_RECORD.key);
  expect(records.read(FIRST_RECORD)).toBeUndefined();
});

describe('while writes fail', () => {
  it('keeps the written value readable', () => {
    const {records, storage} = createRecords();
    storage.limitWrites(0);
    records.write(FIRST_RECORD, 1);
    expect(records.read(FIRST_RECORD)).toBe(1);
  });

  it('lists the keys as they will be after the retry', () => {
    const {records, storage} = createRecords({'group/first': '1', other: '3'});
    storage.limitWrites(0);
    records.remove(FIRST_RECORD.key);
    records.write(SECOND_RECORD, 2);
    expect(records.listKeys('group/')).toEqual(['group/second']);
  });

  it('reports the failure once and its end once', () => {
    const {records, storage, listener} = createRecords();
    storage.limitWrites(0);
    records.write(FIRST_RECORD, 1);
    records.retryWrites();
    storage.limitWrites(Infinity);
    records.retryWrites();
    expect(listener.onUnsavedChange.mock.calls).toEqual([[true], [false]]);
  });

  it('never stores a later write before an earlier one', () => {
    const {records, storage} = createRecords();
    storage.limitWrites(0);
    records.write(FIRST_RECORD, 1);
    records.write(SECOND_RECORD, 2);
    records.write(FIRST_RECORD, 3);
    storage.limitWrites(1);
    records.retryWrites();
    expect(storage.getEntries()).toEqual({'group/second': '2'});
  });

  it('leaves an unreadable record in place until its copy is stored', () => {
    const {records, storage} = createRecords({'group/first': '{'});
    storage.setDiskFull(true);
    records.read(FIRST_RECORD);
    expect(storage.getEntries()).toEqual({'group/first': '{'});
  });
});
