import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import type {NarrationLineId} from '../../content/narration';
import {useNarrator} from './useNarrator';

/**
 * Speaks the lines whenever the screen gains focus or the lines change, and returns the
 * function for its hear-again button.
 */
export function useSpokenPrompt(
  lineIds: readonly NarrationLineId[],
): () => void {
  const narrator = useNarrator();
  const isFocused = useIsFocused();
  const speakPrompt = () => narrator.speak(lineIds);
  const handlePromptChange = useEffectEvent(speakPrompt);
  const promptKey = lineIds.join();

  useEffect(() => {
    if (isFocused) {
      handlePromptChange();
    }
  }, [isFocused, promptKey]);

  return speakPrompt;
}
