import {useMemo} from 'react';
import type {CharacterKey} from '../../../domain/characters';
import {getCurrentBeat} from '../../../domain/play/playRun';
import {getStepMarks} from '../../../domain/play/timingVerdict';
import {useBatchedStore} from '../../hooks/useBatchedStore';
import {StaffCard} from '../stage/StaffCard';
import type {Frame} from '../stage/stageLayout';
import type {Playhead} from '../stage/usePlayhead';
import type {PlayStore} from './playStore';

const OTHER_HAND = {left: 'right', right: 'left'} as const;

interface PlayStaffProps {
  store: PlayStore;
  playhead: Playhead;
  frame: Frame;
  characterKey: CharacterKey;
}

export function PlayStaff({
  store,
  playhead,
  frame,
  characterKey,
}: PlayStaffProps) {
  const {piece, mode} = store.getInitialState();
  const currentBeat = useBatchedStore(store, getCurrentBeat);
  const timedRun = useBatchedStore(store, run => (run.timing ? run : null));
  const stepMarks = useMemo(
    () =>
      timedRun?.timing
        ? getStepMarks({session: timedRun.session, timing: timedRun.timing})
        : undefined,
    [timedRun],
  );
  return (
    <StaffCard
      frame={frame}
      characterKey={characterKey}
      piece={piece}
      playheadBeat={playhead.beat}
      currentBeat={currentBeat}
      stepMarks={stepMarks}
      showsNoteNames={mode.kind !== 'reading'}
      mutedHand={mode.kind === 'oneHand' ? OTHER_HAND[mode.hand] : undefined}
    />
  );
}
