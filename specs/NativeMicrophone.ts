import {TurboModuleRegistry} from 'react-native';
import type {CodegenTypes, TurboModule} from 'react-native';

type SamplesEvent = {
  /** Mono, little-endian Int16 PCM. Codegen does not accept `ArrayBuffer`. */
  pcmBase64: string;
  sampleRate: number;
};

type ErrorEvent = {message: string};

export interface Spec extends TurboModule {
  /** Captures while the app is in the foreground, until `stop`. Never prompts for permission. */
  start(): void;
  stop(): void;

  readonly onSamples: CodegenTypes.EventEmitter<SamplesEvent>;
  readonly onInterruption: CodegenTypes.EventEmitter<void>;
  readonly onError: CodegenTypes.EventEmitter<ErrorEvent>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeMicrophone');
