import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useShallow} from 'zustand/react/shallow';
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
  // Keeps its identity while the ids are the same.
  const stableLineIds = useShallow((ids: typeof lineIds) => ids)(lineIds);
  const speakPrompt = useCallback(
    () => narrator.speak(stableLineIds),
    [narrator, stableLineIds],
  );

  // `useIsFocused` would re-render the whole screen whenever another one opens over it.
  useFocusEffect(
    useCallback(() => {
      if (isEnabled) {
        speakPrompt();
      }
    }, [isEnabled, speakPrompt]),
  );

  return speakPrompt;
}
