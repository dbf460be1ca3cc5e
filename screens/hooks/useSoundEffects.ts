import {useCallback} from 'react';
import {SOUND_EFFECT_CLIP_IDS} from '../../content/clipIds';
import {useServices} from '../../services/ServicesContext';
import {useAppStore} from '../../store/AppStoreContext';
import {usePlaybackSlot} from './usePlaybackSlot';

export type SoundEffect = keyof typeof SOUND_EFFECT_CLIP_IDS;

/** Returns a function that plays one effect at a time, until the screen is left. */
export function useSoundEffects(): (effect: SoundEffect) => void {
  const {audioPlayer} = useServices();
  const setSoundFailure = useAppStore(state => state.setSoundFailure);
  const slot = usePlaybackSlot();

  return useCallback(
    effect => {
      const onError = () => setSoundFailure({caption: null});
      slot.hold(audioPlayer.play(SOUND_EFFECT_CLIP_IDS[effect], {onError}));
    },
    [audioPlayer, setSoundFailure, slot],
  );
}
