import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {InputKind, NoteOnEvent} from '../../domain/input';
import {useServices} from '../../services/ServicesContext';
import {useAppStore} from '../../store/AppStoreContext';
import {useIsInBackground} from '../hooks/useIsInBackground';
import {useInputSelection, type InputSelection} from './useInputSelection';

/** The keys that are down. It is a store, so that a press re-renders the keyboard and not the screen. */
export type PressedKeysStore = StoreApi<readonly number[]>;

export interface NoteInput extends InputSelection {
  readonly pressedKeys: PressedKeysStore;
}

interface NoteInputOptions {
  /** While false, nothing is heard and the microphone is off. */
  isListening: boolean;
  onNoteOn(event: NoteOnEvent): void;
}

/**
 * Delivers the presses of the active source and of the on-screen keys, and sounds those that
 * make no sound of their own. Give the microphone its hint with `useExpectedNote`.
 */
export function useNoteInput({
  isListening,
  onNoteOn,
}: NoteInputOptions): NoteInput {
  const {inputs, pianoSampler} = useServices();
  const {tuningOffsetCents, playsMidiKeySounds} = useAppStore(
    state => state.settings,
  );
  const selection = useInputSelection();
  const [pressedKeys] = useState(() =>
    createStore<readonly number[]>(() => []),
  );
  const isInBackground = useIsInBackground();
  const handleNoteOn = useEffectEvent(onNoteOn);

  const isActive = useIsFocused() && isListening && !isInBackground;
  // One piano at a time: the microphone would also hear a MIDI piano's speakers.
  const pianoKind = selection.activeKind === 'mic' ? 'mic' : 'midi';

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const setPressedKeys = (keys: readonly number[]) =>
      pressedKeys.setState(keys, true);
    const getOtherKeys = (midi: number) =>
      pressedKeys.getState().filter(key => key !== midi);
    const subscribeToSource = (kind: InputKind) =>
      inputs[kind].subscribe({
        onNoteOn(event) {
          if (kind === 'screen' || (kind === 'midi' && playsMidiKeySounds)) {
            pianoSampler.startNote(event.midi, event.velocity);
          }
          setPressedKeys([...getOtherKeys(event.midi), event.midi]);
          handleNoteOn(event);
        },
        onNoteOff(midi) {
          pianoSampler.stopNote(midi);
          setPressedKeys(getOtherKeys(midi));
        },
      });
    const unsubscribes = [
      subscribeToSource('screen'),
      subscribeToSource(pianoKind),
    ];
    return () => {
      unsubscribes.forEach(unsubscribe => unsubscribe());
      pressedKeys.getState().forEach(midi => pianoSampler.stopNote(midi));
      setPressedKeys([]);
    };
  }, [
    inputs,
    isActive,
    pianoKind,
    pianoSampler,
    playsMidiKeySounds,
    pressedKeys,
  ]);

  useEffect(
    () =>
      isActive && pianoKind === 'mic'
        ? inputs.mic.startListening(tuningOffsetCents)
        : undefined,
    [inputs, isActive, pianoKind, tuningOffsetCents],
  );

  return {...selection, pressedKeys};
}
