import {useEffect, useEffectEvent} from 'react';
import type {InputKind} from '../../domain/input';
import {useServices} from '../../services/ServicesContext';

export type LostInputKind = Exclude<InputKind, 'screen'>;

/** Calls `onLoss` when the piano in use is unplugged, or the microphone in use stops. */
export function useInputLossListener(
  activeKind: InputKind,
  onLoss: (kind: LostInputKind) => void,
) {
  const {inputs} = useServices();
  const handleLoss = useEffectEvent(onLoss);

  useEffect(() => {
    if (activeKind === 'screen') {
      return undefined;
    }
    return inputs[activeKind].subscribe({
      onStatusChange(status) {
        if (status !== 'ready') {
          handleLoss(activeKind);
        }
      },
    });
  }, [activeKind, inputs]);
}
