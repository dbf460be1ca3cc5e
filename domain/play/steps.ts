import type {Note} from '../music/piece';

/** The notes that start together. */
export interface Step {
  readonly startBeat: number;
  readonly notes: readonly Note[];
  /** Notes of earlier steps that are still written as sounding. */
  readonly heldNotes: readonly Note[];
}

/** Groups `notes`, which are sorted by `startBeat`, into steps. */
export function groupIntoSteps(notes: readonly Note[]): Step[] {
  const steps: {startBeat: number; notes: Note[]; heldNotes: Note[]}[] = [];
  for (const note of notes) {
    const lastStep = steps.at(-1);
    if (lastStep?.startBeat === note.startBeat) {
      lastStep.notes.push(note);
      continue;
    }
    const earlierNotes = lastStep
      ? [...lastStep.heldNotes, ...lastStep.notes]
      : [];
    steps.push({
      startBeat: note.startBeat,
      notes: [note],
      heldNotes: earlierNotes.filter(
        earlier => earlier.startBeat + earlier.durationBeats > note.startBeat,
      ),
    });
  }
  return steps;
}
