import type {NoteOnEvent} from '../../domain/input';
import {createEmitter} from '../subscription';
import type {InputListener, InputSource, InputStatus} from './InputSource';

/** The status and listeners that every input source has. */
export interface InputEmitter extends Pick<
  InputSource,
  'getStatus' | 'subscribe'
> {
  emitNoteOn(event: NoteOnEvent): void;
  emitNoteOff(midi: number): void;
  /** Notifies listeners only when `status` differs from the current one. */
  setStatus(status: InputStatus): void;
}

export function createInputEmitter(initialStatus: InputStatus): InputEmitter {
  const emitter = createEmitter<(listener: InputListener) => void>();
  let currentStatus = initialStatus;
  return {
    getStatus: () => currentStatus,
    subscribe: listener => emitter.subscribe(notify => notify(listener)),
    emitNoteOn: event => emitter.emit(listener => listener.onNoteOn?.(event)),
    emitNoteOff: midi => emitter.emit(listener => listener.onNoteOff?.(midi)),
    setStatus(status) {
      if (status !== currentStatus) {
        currentStatus = status;
        emitter.emit(listener => listener.onStatusChange?.(status));
      }
    },
  };
}
