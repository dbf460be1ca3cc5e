import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import type {NarrationLineId} from '../../content/narration';
import {useNarrator} from './useNarrator';

/**
 * Speaks the lines whenever the screen gains focus, the lines change or `isEnabled` turns true, and returns the
 * function for its hear-again button.
 */
export function useSpokenPrompt(
  lineIds: readonly NarrationLineId[],
  isEnabled = true,
): () => void {
  const narrator = useNarrator();
  const isAudible = useIsFocused() && isEnabled;
  const speakPrompt = () => narrator.speak(lineIds);
  const handlePromptChange = useEffectEvent(speakPrompt);
  const promptKey = lineIds.join();

  useEffect(() => {
    if (isAudible) {
      handlePromptChange();
    }
  }, [isAudible, promptKey]);

  return speakPrompt;
}
