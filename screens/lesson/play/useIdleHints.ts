import {useEffect} from 'react';
import type {NarrationLineId} from '../../../content/narration';
import type {CharacterKey} from '../../../domain/characters';
import type {Note} from '../../../domain/music/piece';
import {getPitchCharacter, isBlackKey} from '../../../domain/music/pitch';
import {showHint} from '../../../domain/play/playRun';
import {useNarrator} from '../../hooks/useNarrator';
import type {PlayStore} from './playStore';

const HINT_INTERVAL_MS = 7000;
const HINTS_BEFORE_SCREEN_HINT = 2;
/** After this many unanswered hints the child has left, and the character waits quietly. */
const MAX_HINT_COUNT = 6;

const NOTE_LINE_IDS: Record<CharacterKey, NarrationLineId> = {
  do: 'hintDo',
  re: 'hintRe',
  mi: 'hintMi',
  fa: 'hintFa',
  sol: 'hintSol',
  la: 'hintLa',
  si: 'hintSi',
};

function getHintLineIds([
  note,
  ...otherNotes
]: readonly Note[]): NarrationLineId[] {
  if (!note || otherNotes.length > 0) {
    return ['hintChord'];
  }
  const keyLineId = isBlackKey(note.midi)
    ? 'hintBlackKey'
    : NOTE_LINE_IDS[getPitchCharacter(note)];
  return [keyLineId, `hintFinger${note.finger}`];
}

/** While `isWaiting`, names the next key after each 7 s without a press, and lights it in reading mode. */
export function useIdleHints(store: PlayStore, isWaiting: boolean) {
  const narrator = useNarrator();

  useEffect(() => {
    if (!isWaiting) {
      return undefined;
    }
    let timer: ReturnType<typeof setTimeout> | undefined;
    function scheduleHint(givenHintCount: number) {
      clearTimeout(timer);
      if (givenHintCount < MAX_HINT_COUNT) {
        timer = setTimeout(() => giveHint(givenHintCount), HINT_INTERVAL_MS);
      }
    }
    function giveHint(givenHintCount: number) {
      store.setState(showHint);
      const {pendingNotes} = store.getState().session;
      narrator.speak(
        givenHintCount < HINTS_BEFORE_SCREEN_HINT
          ? getHintLineIds(pendingNotes)
          : ['hintTapScreen'],
      );
      scheduleHint(givenHintCount + 1);
    }

    scheduleHint(0);
    const unsubscribe = store.subscribe(({session}, previous) => {
      if (session === previous.session) {
        return;
      }
      // A hint for the step that has just been played would now name the wrong key.
      if (session.stepIndex > previous.session.stepIndex) {
        narrator.stop();
      }
      scheduleHint(0);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [isWaiting, narrator, store]);
}
