import {useEffect, useState} from 'react';
import type {InputKind} from '../../../domain/input';
import {useServices} from '../../../services/ServicesContext';

/** Presses this close together are shown as one chord. */
const CHORD_WINDOW_MS = 120;

/** Returns the latest note or chord from `kind`, lowest key first. */
export function useLiveNotes(
  kind: InputKind,
  playsKeySounds: boolean,
): readonly number[] {
  const {inputs, pianoSampler} = useServices();
  const [notes, setNotes] = useState<readonly number[]>([]);

  useEffect(() => {
    const soundingKeys = new Set<number>();
    let chord = new Set<number>();
    let chordStartMs = -Infinity;

    function stopKeySound(midi: number) {
      if (soundingKeys.delete(midi)) {
        pianoSampler.stopNote(midi);
      }
    }

    const unsubscribe = inputs[kind].subscribe({
      onNoteOn({midi, velocity, timestampMs}) {
        if (playsKeySounds) {
          soundingKeys.add(midi);
          pianoSampler.startNote(midi, velocity);
        }
        if (timestampMs - chordStartMs > CHORD_WINDOW_MS) {
          chord = new Set();
          chordStartMs = timestampMs;
        }
        chord.add(midi);
        setNotes([...chord].sort((first, second) => first - second));
      },
      onNoteOff: stopKeySound,
    });
    return () => {
      unsubscribe();
      soundingKeys.forEach(stopKeySound);
    };
  }, [inputs, kind, pianoSampler, playsKeySounds]);

  return notes;
}
