import {useDeferredValue} from 'react';
import {PALETTES} from '../../../config/theme';
import type {CharacterKey} from '../../../domain/characters';
import {useBatchedStore} from '../../hooks/useBatchedStore';
import {PlayablePiano} from '../../input/PlayablePiano';
import type {PressedKeysStore} from '../../input/useNoteInput';
import {useKeyboardRange} from '../stage/useKeyboardRange';
import type {PlayStore} from './playStore';
import {selectLitNotes, selectUpcomingNotes} from './selectLitNotes';

interface PlayKeyboardProps {
  store: PlayStore;
  pressedKeys: PressedKeysStore;
  height: number;
  characterKey: CharacterKey;
}

export function PlayKeyboard({
  store,
  pressedKeys,
  height,
  characterKey,
}: PlayKeyboardProps) {
  const {piece, mode} = store.getInitialState();
  const range = useKeyboardRange(piece);
  const targets = useBatchedStore(store, selectLitNotes);
  // Deferred, so that the next step's marks are prepared after the press has been shown.
  const upcomingTargets = useDeferredValue(
    useBatchedStore(store, selectUpcomingNotes),
    [],
  );
  const missCount = useBatchedStore(store, run => run.session.missCount);
  return (
    <PlayablePiano
      range={range}
      height={height}
      targets={targets}
      upcomingTargets={upcomingTargets}
      pressedKeys={pressedKeys}
      pulseCount={missCount}
      labelOpacity={mode.kind === 'reading' ? 0 : 1}
      accentColor={PALETTES[characterKey].base}
    />
  );
}
