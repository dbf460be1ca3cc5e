import type {SliceContext} from '../appState';
import {UNREADABLE_COUNT_RECORD} from '../persistence/familyRecords';

interface SoundFailure {
  /** The text of the narration line that could not be spoken, if it was one. */
  readonly caption: string | null;
}

/** The faults that the app shows to its users. */
export interface FaultSlice {
  readonly hasUnsavedWrites: boolean;
  readonly unreadableRecordCount: number;
  readonly soundFailure: SoundFailure | null;
  retryWrites(): void;
  acknowledgeUnreadableRecords(): void;
  setSoundFailure(soundFailure: SoundFailure | null): void;
}

export function createFaultSlice({records, set}: SliceContext): FaultSlice {
  return {
    hasUnsavedWrites: false,
    unreadableRecordCount: records.read(UNREADABLE_COUNT_RECORD) ?? 0,
    soundFailure: null,
    retryWrites: records.retryWrites,
    acknowledgeUnreadableRecords() {
      records.write(UNREADABLE_COUNT_RECORD, 0);
      set({unreadableRecordCount: 0});
    },
    setSoundFailure: soundFailure => set({soundFailure}),
  };
}
