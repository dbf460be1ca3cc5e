import {
  advanceFindKey,
  applyFindKeyPress,
  startFindKey,
} from '../../domain/games/findKey';
import {getCharacterMidi} from '../../domain/music/pitch';
import {useExpectedNote} from '../input/useExpectedNote';
import {useNoteInput} from '../input/useNoteInput';
import {getFindKeyCue} from './findKey/findKeyCues';
import {FIND_KEY_DEMO} from './findKey/findKeyDemo';
import {FindKeyScene} from './findKey/FindKeyScene';
import {GameFlow} from './round/GameFlow';
import {RoundFrame, type RoundProps} from './round/RoundFrame';
import {useCue} from './round/useCue';
import {useGameState} from './round/useGameState';
import {useRound} from './round/useRound';

function FindKeyRound(props: RoundProps) {
  const round = useRound();
  const [state, applyInput] = useGameState(round, startFindKey, advanceFindKey);
  const repeatCue = useCue(round.isRunning ? getFindKeyCue(state) : null);
  const input = useNoteInput({
    isListening: round.isRunning,
    onNoteOn: ({midi}) =>
      applyInput((current, nowMs) => applyFindKeyPress(current, midi, nowMs)),
  });
  useExpectedNote(getCharacterMidi(state.caller));

  return (
    <RoundFrame
      {...props}
      round={round}
      score={state.foundCharacters.length}
      input={input}>
      <FindKeyScene state={state} input={input} onHearAgain={repeatCue} />
    </RoundFrame>
  );
}

export function FindKeyScreen() {
  return (
    <GameFlow
      gameId="findKey"
      demoSteps={FIND_KEY_DEMO}
      RoundComponent={FindKeyRound}
    />
  );
}
