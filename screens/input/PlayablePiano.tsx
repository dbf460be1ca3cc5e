import {useServices} from '../../services/ServicesContext';
import {useBatchedStore} from '../hooks/useBatchedStore';
import {PianoPanel, type PianoPanelProps} from './PianoPanel';
import type {PressedKeysStore} from './useNoteInput';

interface PlayablePianoProps extends Omit<
  PianoPanelProps,
  'pressedKeys' | 'onKeyDown' | 'onKeyUp'
> {
  pressedKeys: PressedKeysStore;
}

/** A piano whose touches feed the screen input source, and which shows the presses of every source. */
export function PlayablePiano({
  pressedKeys,
  ...panelProps
}: PlayablePianoProps) {
  const {screen} = useServices().inputs;
  return (
    <PianoPanel
      {...panelProps}
      pressedKeys={useBatchedStore(pressedKeys, keys => keys)}
      onKeyDown={screen.pressKey}
      onKeyUp={screen.releaseKey}
    />
  );
}
