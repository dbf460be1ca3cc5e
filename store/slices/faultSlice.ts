import type {SliceContext} from '../appState';
import {UNREADABLE_COUNT_RECORD} from '../persistence/familyRecords';

export interface SoundFailure {
  /** The text of the narration line that could not be spoken, if it was one. */
  readonly caption: string | null;
}

/** The faults that the app shows to its users. */
export interface FaultSlice {
  readonly hasUnsavedWrites: boolean;
  readonly unreadableRecordCount: number;
  readonly soundFailure: SoundFailure | null;
  retryWrites(): void;
  countUnreadableRecord(): void;
  acknowledgeUnreadableRecords(): void;
  setSoundFailure(soundFailure: SoundFailure | null): void;
}

export function createFaultSlice({
  records,
  get,
  set,
}: SliceContext): FaultSlice {
  function saveUnreadableCount(unreadableRecordCount: number) {
    records.write(UNREADABLE_COUNT_RECORD, unreadableRecordCount);
    set({unreadableRecordCount});
  }

  return {
    hasUnsavedWrites: false,
    unreadableRecordCount: records.read(UNREADABLE_COUNT_RECORD) ?? 0,
    soundFailure: null,
    retryWrites: records.retryWrites,
    countUnreadableRecord: () =>
      saveUnreadableCount(get().unreadableRecordCount + 1),
    acknowledgeUnreadableRecords: () => saveUnreadableCount(0),
    setSoundFailure: soundFailure => set({soundFailure}),
  };
}
