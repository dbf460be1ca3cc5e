import {useMemo} from 'react';
import {useLanguage} from '../../config/i18n/useLanguage';
import {NARRATION_LINES, type NarrationLineId} from '../../content/narration';
import {useServices} from '../../services/ServicesContext';
import {useAppStore} from '../../store/AppStoreContext';
import {usePlaybackSlot} from './usePlaybackSlot';

export interface Narrator {
  /**
   * Speaks the lines in order, in place of whatever was being said. A line that cannot be played
   * is shown as a caption. `onEnd` does not run if the lines are stopped or replaced.
   */
  speak(lineIds: readonly NarrationLineId[], onEnd?: () => void): void;
  stop(): void;
}

/** The narrator falls silent when its screen is left or the app is backgrounded. */
export function useNarrator(): Narrator {
  const {narration} = useServices();
  const language = useLanguage();
  const setSoundFailure = useAppStore(state => state.setSoundFailure);
  const slot = usePlaybackSlot();

  return useMemo(() => {
    const speak: Narrator['speak'] = ([lineId, ...laterLineIds], onEnd) => {
      slot.stop();
      if (lineId === undefined) {
        onEnd?.();
        return;
      }
      const speakLaterLines = () => speak(laterLineIds, onEnd);
      const showCaption = () => {
        setSoundFailure({caption: NARRATION_LINES[lineId][language]});
        speakLaterLines();
      };
      slot.hold(
        narration.speak(lineId, language, {
          onEnd: speakLaterLines,
          onError: showCaption,
        }),
      );
    };
    return {speak, stop: slot.stop};
  }, [language, narration, setSoundFailure, slot]);
}
