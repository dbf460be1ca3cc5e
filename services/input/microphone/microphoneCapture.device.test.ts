import {createFakeNativeEvent} from '../../../test/native/nativeEvent.fake';
import {createMicrophoneCapture} from './microphoneCapture.device';

function startCapture() {
  const nativeMicrophone = {
    start: jest.fn(),
    stop: jest.fn(),
    onSamples: createFakeNativeEvent(),
    onInterruption: createFakeNativeEvent(),
    onError: createFakeNativeEvent(),
  };
  const listener = {
    onSamples: jest.fn(),
    onInterruption: jest.fn(),
    onError: jest.fn(),
  };
  const stopCapture = createMicrophoneCapture(nativeMicrophone).start(listener);
  return {nativeMicrophone, listener, stopCapture};
}

it('delivers decoded samples with their sample rate', () => {
  const {nativeMicrophone, listener} = startCapture();
  nativeMicrophone.onSamples.emit({pcmBase64: 'AEA=', sampleRate: 48000});
  expect(listener.onSamples).toHaveBeenCalledWith(Float32Array.of(0.5), 48000);
});

it('reports an interruption', () => {
  const {nativeMicrophone, listener} = startCapture();
  nativeMicrophone.onInterruption.emit();
  expect(listener.onInterruption).toHaveBeenCalledTimes(1);
});

it('reports a native failure as an error', () => {
  const {nativeMicrophone, listener} = startCapture();
  nativeMicrophone.onError.emit({message: 'No input'});
  expect(listener.onError).toHaveBeenCalledWith(new Error('No input'));
});

it('releases the microphone and its listeners when stopped', () => {
  const {nativeMicrophone, stopCapture} = startCapture();
  stopCapture();
  expect(nativeMicrophone.stop).toHaveBeenCalledTimes(1);
  expect(nativeMicrophone.onSamples.getListenerCount()).toBe(0);
});
