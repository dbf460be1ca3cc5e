import {useEffect} from 'react';
import {getBeatDurationMs} from '../../../domain/music/piece';
import {getAccompaniment} from '../../../domain/play/accompaniment';
import type {Playback} from '../../../services/audio/AudioPlayer';
import {useServices} from '../../../services/ServicesContext';
import {scheduleNotes} from '../stage/scheduleNotes';
import type {PlayStore} from './playStore';

/** In one-hand mode, plays the other hand from each step that the child completes, so it follows the child's pace. */
export function useAccompaniment(store: PlayStore, isAudible: boolean) {
  const {pianoSampler} = useServices();

  useEffect(() => {
    const {mode, piece} = store.getInitialState();
    if (mode.kind !== 'oneHand' || !isAudible) {
      return undefined;
    }
    let playback: Playback | undefined;
    const unsubscribe = store.subscribe(({session}, {session: {stepIndex}}) => {
      const notes =
        session.stepIndex > stepIndex
          ? getAccompaniment(piece, mode.hand, session, stepIndex)
          : [];
      if (notes.length > 0) {
        playback?.stop();
        playback = pianoSampler.playSequence(
          scheduleNotes(notes, getBeatDurationMs(piece.tempoBpm)),
        );
      }
    });
    return () => {
      unsubscribe();
      playback?.stop();
    };
  }, [isAudible, pianoSampler, store]);
}
