import {
  getRemainingBlockMs,
  OPEN_GATE_STATE,
  recordWrongAnswer,
  type GateState,
} from '../../domain/parentGate';
import type {SliceContext} from '../appState';
import {GATE_RECORD} from '../persistence/familyRecords';

export interface GateSlice {
  /** The parent screens exist in the navigator only while this is true. */
  readonly isParentAreaUnlocked: boolean;
  /** On the monotonic clock. */
  readonly gateBlockedUntilMs: number;
  readonly systemSheetCount: number;
  answerGate(isCorrect: boolean): void;
  /** Ends a block that ran out while the device slept, when the monotonic clock stops. */
  refreshGateBlock(): void;
  lockParentArea(): void;
  /**
   * Runs a call that shows a store, permission or pairing sheet. Android reports the app
   * as backgrounded under such a sheet, which must not lock the parent area.
   */
  runWithSystemSheet<Result>(showSheet: () => Promise<Result>): Promise<Result>;
}

export function createGateSlice({
  records,
  clock,
  get,
  set,
}: SliceContext): GateSlice {
  const readGateState = () => records.read(GATE_RECORD) ?? OPEN_GATE_STATE;

  function getBlockDeadlineMs(gateState: GateState): number {
    return (
      clock.getMonotonicMs() +
      getRemainingBlockMs(gateState, clock.getDate().getTime())
    );
  }

  return {
    isParentAreaUnlocked: false,
    gateBlockedUntilMs: getBlockDeadlineMs(readGateState()),
    systemSheetCount: 0,

    answerGate(isCorrect) {
      if (clock.getMonotonicMs() < get().gateBlockedUntilMs) {
        return;
      }
      const gateState = isCorrect
        ? OPEN_GATE_STATE
        : recordWrongAnswer(readGateState(), clock.getDate().getTime());
      records.write(GATE_RECORD, gateState);
      set({
        isParentAreaUnlocked: isCorrect,
        gateBlockedUntilMs: getBlockDeadlineMs(gateState),
      });
    },

    refreshGateBlock() {
      const deadlineMs = getBlockDeadlineMs(readGateState());
      set({gateBlockedUntilMs: Math.min(get().gateBlockedUntilMs, deadlineMs)});
    },

    lockParentArea: () => set({isParentAreaUnlocked: false}),

    async runWithSystemSheet(showSheet) {
      set({systemSheetCount: get().systemSheetCount + 1});
      try {
        return await showSheet();
      } finally {
        set({systemSheetCount: get().systemSheetCount - 1});
      }
    },
  };
}
