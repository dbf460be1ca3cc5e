import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {ScreenContent} from '../../../components/ScreenContent';
import type {NarrationLineId} from '../../../content/narration';
import type {CharacterKey} from '../../../domain/characters';
import type {NoteOnEvent} from '../../../domain/input';
import type {PieceRef} from '../../../domain/play/pieceRef';
import type {PlayMode, TempoChoice} from '../../../domain/play/playMode';
import {
  applyPress,
  getCurrentBeat,
  type PlayRun,
} from '../../../domain/play/playRun';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {usePracticeTime} from '../../hooks/usePracticeTime';
import {useSpokenPrompt} from '../../hooks/useSpokenPrompt';
import {PauseSheet} from '../../input/PauseSheet';
import {useNoteInput} from '../../input/useNoteInput';
import {usePause} from '../../input/usePause';
import {DoubleTapGuard} from '../../navigation/DoubleTapGuard';
import type {AppNavigation} from '../../navigation/routes';
import {usePlayhead} from '../stage/usePlayhead';
import {BeatIndicator} from './BeatIndicator';
import {PlayProgressBar} from './PlayProgressBar';
import {PlayStage} from './PlayStage';
import {createPlayStore} from './playStore';
import {TempoSheet} from './TempoSheet';
import {useAccompaniment} from './useAccompaniment';
import {useFollowSession} from './useFollowSession';
import {useIdleHints} from './useIdleHints';
import {useRunCompletion} from './useRunCompletion';
import {useTimedPlay} from './useTimedPlay';

function getModeLineIds(mode: PlayMode): NarrationLineId[] {
  switch (mode.kind) {
    case 'standard':
      return ['playLitKey'];
    case 'hardPart':
      return ['hardPartPlay'];
    case 'oneHand':
      return [mode.hand === 'right' ? 'playRightHand' : 'playLeftHand'];
    case 'inTime':
      return ['followTheBeat'];
    case 'reading':
      return ['readYourself'];
  }
}

interface PiecePlayerProps {
  pieceRef: PieceRef;
  initialRun: PlayRun;
  characterKey: CharacterKey;
  onRestart(): void;
}

/** Connects one run, in any mode, to the inputs, the clock and the narrator. */
export function PiecePlayer({
  pieceRef,
  initialRun,
  characterKey,
  onRestart,
}: PiecePlayerProps) {
  const navigation = useNavigation<AppNavigation>();
  const {mode} = initialRun;
  const [store] = useState(() => createPlayStore(initialRun));
  const playhead = usePlayhead(getCurrentBeat(initialRun));
  const [tempo, setTempo] = useState<TempoChoice | null>(null);
  const isTimed = mode.kind === 'inTime';
  const isChoosingTempo = isTimed && tempo === null;

  const {isComplete, cleanPassCount} = useRunCompletion(store, pieceRef);
  const pause = usePause(!isComplete && !isChoosingTempo);
  const isCovered = pause.reason !== null || isChoosingTempo;
  const isPlaying = !isCovered && !isComplete;
  const registerPractice = usePracticeTime(isPlaying);

  function handleNoteOn(event: NoteOnEvent) {
    if (isPlaying) {
      registerPractice();
      store.setState(run => applyPress(run, event));
    }
  }

  const input = useNoteInput({isListening: !isCovered, onNoteOn: handleNoteOn});
  const isSoundAllowed = input.activeKind !== 'mic';
  useKeepAwake();
  useFollowSession(store, playhead);
  useIdleHints(store, isPlaying && !isTimed);
  useTimedPlay({
    store,
    playhead,
    tempo: isPlaying ? tempo : null,
    isBeatAudible: isSoundAllowed,
  });
  useAccompaniment(store, isSoundAllowed && !isCovered);

  const noticeLineIds: NarrationLineId[] = input.isMicrophoneFallback
    ? ['microphoneOff']
    : [];
  const speakPrompt = useSpokenPrompt(
    [...noticeLineIds, ...getModeLineIds(mode)],
    !isCovered,
  );

  return (
    <>
      <ScreenContent isCovered={isCovered}>
        <PlayStage
          store={store}
          playhead={playhead}
          characterKey={characterKey}
          input={input}
          isListening={!isCovered}
          topBar={
            <>
              {isTimed && <BeatIndicator store={store} isRunning={isPlaying} />}
              <PlayProgressBar
                store={store}
                cleanPassCount={
                  mode.kind === 'hardPart' ? cleanPassCount : null
                }
              />
            </>
          }
          onPause={pause.requestPause}
          onHearAgain={speakPrompt}
        />
      </ScreenContent>
      {/* Mounted when a sheet closes, so that a second tap on its button presses no key. */}
      {!isCovered && <DoubleTapGuard isOverlay />}
      {isChoosingTempo && (
        <TempoSheet onChoose={setTempo} onLeave={() => navigation.pop()} />
      )}
      {pause.reason && (
        <PauseSheet
          reason={pause.reason}
          characterKey={characterKey}
          onResume={pause.resume}
          onRestart={onRestart}
          onLeave={() => navigation.pop()}
        />
      )}
    </>
  );
}
