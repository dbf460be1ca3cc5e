import {useEffect} from 'react';
import {getCurrentBeat, type PlayRun} from '../../../domain/play/playRun';
import {getExpectedNotes} from '../../../domain/play/playSession';
import {useServices} from '../../../services/ServicesContext';
import type {Playhead} from '../stage/usePlayhead';
import type {PlayStore} from './playStore';

/**
 * Keeps the playhead and the microphone's hint on the current step. It acts inside the press,
 * not after a render, so the detector never judges a strike against a stale hint.
 */
export function useFollowSession(store: PlayStore, playhead: Playhead) {
  const {mic} = useServices().inputs;

  useEffect(() => {
    function followRun(run: PlayRun, previous?: PlayRun) {
      mic.setExpectedNotes(getExpectedNotes(run.session));
      if (
        run.timing === null &&
        run.session.stepIndex !== previous?.session.stepIndex
      ) {
        playhead.slideTo(getCurrentBeat(run));
      }
    }
    followRun(store.getState());
    const unsubscribe = store.subscribe(followRun);
    return () => {
      unsubscribe();
      mic.setExpectedNotes([]);
    };
  }, [mic, playhead, store]);
}
