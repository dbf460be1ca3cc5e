declare global {
  interface Window {
    virtualPiano: {
      connect(): void;
      disconnect(): void;
      send(bytes: number[]): void;
    };
  }
}

/** Runs in the page before the app, and replaces Web MIDI with one scripted piano. */
export function installVirtualPiano() {
  const input = {
    id: 'virtual-piano',
    name: 'Digital Piano',
    state: 'disconnected',
    onmidimessage(_event: {data: Uint8Array; timeStamp: number}) {},
  };
  const access = {inputs: new Map([[input.id, input]]), onstatechange() {}};
  const queryPermission = navigator.permissions.query.bind(
    navigator.permissions,
  );

  Object.assign(navigator, {requestMIDIAccess: async () => access});
  Object.assign(navigator.permissions, {
    query: async (descriptor: PermissionDescriptor) =>
      descriptor.name === 'midi'
        ? {state: 'granted'}
        : queryPermission(descriptor),
  });
  window.virtualPiano = {
    connect() {
      input.state = 'connected';
      access.onstatechange();
    },
    disconnect() {
      input.state = 'disconnected';
      access.onstatechange();
    },
    send: bytes =>
      input.onmidimessage({
        data: Uint8Array.from(bytes),
        timeStamp: performance.now(),
      }),
  };
}
