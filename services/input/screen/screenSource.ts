import type {Clock} from '../../clock/Clock';
import {createInputEmitter} from '../inputEmitter';
import type {ScreenInputSource} from '../InputSource';

/** A touch has no velocity; this is mezzo-forte. */
const TOUCH_VELOCITY = 90;

export function createScreenSource(clock: Clock): ScreenInputSource {
  const {getStatus, subscribe, emitNoteOn, emitNoteOff} =
    createInputEmitter('ready');
  return {
    getStatus,
    subscribe,
    setExpectedNotes() {},
    pressKey: midi =>
      emitNoteOn({
        midi,
        velocity: TOUCH_VELOCITY,
        source: 'screen',
        timestampMs: clock.getMonotonicMs(),
      }),
    releaseKey: emitNoteOff,
  };
}
