import {createEmitter} from '../../services/subscription';

/** Stands in for a TurboModule's event: callable to subscribe, with `emit` for the test. */
export function createFakeNativeEvent<Payload = void>() {
  const {subscribe, emit, getListenerCount} = createEmitter<Payload>();
  const addListener = (listener: (payload: Payload) => void) => ({
    remove: subscribe(listener),
  });
  return Object.assign(addListener, {emit, getListenerCount});
}
