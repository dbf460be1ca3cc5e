import {useEffect, useEffectEvent} from 'react';
import {convertHzToPitch} from '../../../domain/music/frequency';
import {useServices} from '../../../services/ServicesContext';

/** Calls `onPitch` with the fractional MIDI number of each single note that the microphone hears. */
export function usePitchListener(onPitch: (pitch: number) => void) {
  const {mic} = useServices().inputs;
  const handlePitch = useEffectEvent(onPitch);
  useEffect(
    () =>
      mic.subscribeToPitch(frequencyHz =>
        handlePitch(convertHzToPitch(frequencyHz)),
      ),
    [mic],
  );
}
