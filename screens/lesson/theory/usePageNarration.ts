import {useEffect, useEffectEvent} from 'react';
import type {NarratedTheoryPage} from '../../../content/theory';
import {useServices} from '../../../services/ServicesContext';
import {useNarrator} from '../../hooks/useNarrator';
import {usePlaybackSlot} from '../../hooks/usePlaybackSlot';

const CHORD_MS = 1600;

/** Speaks each page when it is shown and then plays its chords. Returns the function for the hear-again button. */
export function usePageNarration({
  audioKey,
  chords,
}: NarratedTheoryPage): () => void {
  const {pianoSampler} = useServices();
  const narrator = useNarrator();
  const chordSlot = usePlaybackSlot();

  function playChords() {
    const notes = chords.flatMap((chord, index) =>
      chord.map(midi => ({
        midi,
        startMs: index * CHORD_MS,
        durationMs: CHORD_MS,
      })),
    );
    chordSlot.hold(pianoSampler.playSequence(notes));
  }

  function narratePage() {
    chordSlot.stop();
    narrator.speak([audioKey], chords.length > 0 ? playChords : undefined);
  }

  const handlePageChange = useEffectEvent(narratePage);
  useEffect(() => handlePageChange(), [audioKey]);
  return narratePage;
}
