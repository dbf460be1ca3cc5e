import {useEffect} from 'react';
import {useServices} from '../../services/ServicesContext';

/** Tells the microphone which key is awaited. Null means any key. */
export function useExpectedNote(midi: number | null) {
  const {mic} = useServices().inputs;
  useEffect(() => {
    mic.setExpectedNotes(midi === null ? [] : [midi]);
    return () => mic.setExpectedNotes([]);
  }, [mic, midi]);
}
