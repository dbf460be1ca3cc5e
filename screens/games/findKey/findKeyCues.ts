import type {NarrationLineId} from '../../../content/narration';
import type {CharacterKey} from '../../../domain/characters';
import type {FindKeyState} from '../../../domain/games/findKey';
import {getCharacterMidi} from '../../../domain/music/pitch';
import {getPraiseLineId} from '../Praise';
import type {Cue} from '../round/useCue';

const CALL_LINE_IDS: Record<CharacterKey, NarrationLineId> = {
  do: 'findKeyDo',
  re: 'findKeyRe',
  mi: 'findKeyMi',
  fa: 'findKeyFa',
  sol: 'findKeySol',
  la: 'findKeyLa',
  si: 'findKeySi',
};
/** From this many presses after the right key, the child is told why nobody calls. */
const EXTRA_PRESS_LIMIT = 3;

/** The note comes first, so that the microphone has stopped ignoring it when the child answers. */
export function getCallCue(caller: CharacterKey): Cue {
  return {
    lineId: CALL_LINE_IDS[caller],
    sounds: [{midi: getCharacterMidi(caller), startMs: 0, durationMs: 600}],
  };
}

export function getFindKeyCue(state: FindKeyState): Cue {
  if (state.extraPressCount >= EXTRA_PRESS_LIMIT) {
    return {lineId: 'gameListenFirst'};
  }
  switch (state.phase) {
    case 'calling':
      return getCallCue(state.caller);
    case 'hinting':
    case 'correcting':
      return {lineId: 'findKeyHint'};
    case 'found':
      return {lineId: getPraiseLineId(state.callIndex)};
    case 'corrected':
      return {lineId: 'findKeyCorrected'};
  }
}
