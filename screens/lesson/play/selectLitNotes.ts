import type {Note} from '../../../domain/music/piece';
import {areKeysLit, type PlayRun} from '../../../domain/play/playRun';

const NO_NOTES: readonly Note[] = [];

export function selectLitNotes(run: PlayRun): readonly Note[] {
  return areKeysLit(run) ? run.session.pendingNotes : NO_NOTES;
}
