import type {InputSources} from './InputSource';
import {
  createMicrophoneSource,
  type MicrophoneSourceOptions,
} from './microphone/microphoneSource';
import {createMidiSource} from './midi/midiSource';
import type {MidiTransport} from './midi/MidiTransport';
import {createScreenSource} from './screen/screenSource';

interface InputSourcesOptions extends MicrophoneSourceOptions {
  readonly midiTransport: MidiTransport;
}

export function createInputSources(options: InputSourcesOptions): InputSources {
  return {
    midi: createMidiSource(options.midiTransport, options.clock),
    mic: createMicrophoneSource(options),
    screen: createScreenSource(options.clock),
  };
}
