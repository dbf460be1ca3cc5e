import {
  INPUT_KINDS,
  resolveInputKind,
  type InputKind,
} from '../../domain/input';
import {useAppStore} from '../../store/AppStoreContext';
import {selectActiveProfile} from '../../store/selectors';
import {useInputStatus} from './useInputStatus';

export interface InputSelection {
  /** The source that the child plays on. The on-screen keys work whichever it is. */
  readonly activeKind: InputKind;
  readonly readyKinds: readonly InputKind[];
  /** The child's preference is the microphone, but the screen stands in for it. */
  readonly isMicrophoneFallback: boolean;
}

export function useInputSelection(): InputSelection {
  const selectedKind = useAppStore(state => state.selectedInputKind);
  const preferredKind = useAppStore(
    state => selectActiveProfile(state)?.inputPreference ?? 'screen',
  );
  const midiStatus = useInputStatus('midi');
  const microphoneStatus = useInputStatus('mic');
  const isReady = {
    midi: midiStatus === 'ready',
    // An interrupted capture resumes by itself, so it stays the active source.
    mic: microphoneStatus === 'ready' || microphoneStatus === 'interrupted',
    screen: true,
  };
  const readyKinds = INPUT_KINDS.filter(kind => isReady[kind]);
  const activeKind = resolveInputKind({
    selectedKind,
    preferredKind,
    readyKinds,
  });
  const isMicrophoneRefused =
    microphoneStatus === 'denied' || microphoneStatus === 'unavailable';
  return {
    activeKind,
    readyKinds,
    isMicrophoneFallback:
      preferredKind === 'mic' && activeKind === 'screen' && isMicrophoneRefused,
  };
}
