import type {Note} from '../../../domain/music/piece';
import {areKeysLit, type PlayRun} from '../../../domain/play/playRun';

const NO_NOTES: readonly Note[] = [];

export function selectLitNotes(run: PlayRun): readonly Note[] {
  return areKeysLit(run) ? run.session.pendingNotes : NO_NOTES;
}

/** Returns the notes that the next step will light. */
export function selectUpcomingNotes({mode, session}: PlayRun): readonly Note[] {
  const nextStep = session.steps[session.stepIndex + 1];
  return nextStep && mode.kind !== 'reading' ? nextStep.notes : NO_NOTES;
}
