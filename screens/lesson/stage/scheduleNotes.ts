import type {Note} from '../../../domain/music/piece';
import type {ScheduledNote} from '../../../services/audio/PianoSampler';

const VELOCITIES = {right: 84, left: 68};

export function scheduleNotes(
  notes: readonly Note[],
  beatMs: number,
): ScheduledNote[] {
  return notes.map(({midi, startBeat, durationBeats, hand}) => ({
    midi,
    startMs: startBeat * beatMs,
    durationMs: durationBeats * beatMs,
    velocity: VELOCITIES[hand],
  }));
}
