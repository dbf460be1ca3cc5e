import {useEffect, useEffectEvent} from 'react';
import type {NarrationLineId} from '../../../content/narration';
import type {ScheduledSound} from '../../../services/audio/PianoSampler';
import {useServices} from '../../../services/ServicesContext';
import {useNarrator} from '../../hooks/useNarrator';
import {usePlaybackSlot} from '../../hooks/usePlaybackSlot';

/** What a moment of a game sounds like. */
export interface Cue {
  readonly lineId?: NarrationLineId;
  /** Start with the line. */
  readonly sounds?: readonly ScheduledSound[];
  readonly soundsAfterLine?: readonly ScheduledSound[];
}

/** Plays `cue` whenever its content changes, is silent for null, and returns the function that repeats it. */
export function useCue(cue: Cue | null): () => void {
  const {pianoSampler} = useServices();
  const narrator = useNarrator();
  const slot = usePlaybackSlot();

  function playSounds(sounds?: readonly ScheduledSound[]) {
    if (sounds) {
      slot.hold(pianoSampler.playSequence(sounds));
    }
  }

  function playCue() {
    playSounds(cue?.sounds);
    if (cue?.lineId) {
      narrator.speak([cue.lineId], () => playSounds(cue.soundsAfterLine));
    }
  }

  const handleCueChange = useEffectEvent(playCue);
  const cueKey = JSON.stringify(cue);
  useEffect(() => {
    handleCueChange();
    return () => {
      narrator.stop();
      slot.stop();
    };
  }, [cueKey, narrator, slot]);

  return playCue;
}
