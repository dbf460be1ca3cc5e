import {Platform} from 'react-native';
import {request} from 'react-native-permissions';
import {createFakeNativeEvent} from '../../../test/native/nativeEvent.fake';
import {createMidiTransport} from './midiTransport.device';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

function createFixture() {
  const nativeMidiInput = {
    start: jest.fn(async () => true),
    stop: jest.fn(),
    pairBluetooth: jest.fn(async () => 'finished'),
    onPacket: createFakeNativeEvent(),
    onDevicesChange: createFakeNativeEvent(),
  };
  const listener = {
    onPacket: jest.fn(),
    onDevicesChange: jest.fn(),
    onUnavailable: jest.fn(),
  };
  return {
    nativeMidiInput,
    listener,
    transport: createMidiTransport(nativeMidiInput),
  };
}

function simulateAndroid(apiLevel) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

afterEach(() => {
  jest.restoreAllMocks();
  request.mockClear();
});

it('forwards packets', () => {
  const {nativeMidiInput, listener, transport} = createFixture();
  const packet = {sourceId: '1:0', bytes: [0x90, 60, 80], timestampMs: 5};
  transport.start(listener);
  nativeMidiInput.onPacket.emit(packet);
  expect(listener.onPacket).toHaveBeenCalledWith(packet);
});

it('receives the device list that starting emits', () => {
  const {nativeMidiInput, listener, transport} = createFixture();
  const devices = [{id: '1:0', name: 'Piano'}];
  nativeMidiInput.start.mockImplementation(async () => {
    nativeMidiInput.onDevicesChange.emit({devices});
    return true;
  });
  transport.start(listener);
  expect(listener.onDevicesChange).toHaveBeenCalledWith(devices);
});

it.each([
  ['has no MIDI service', async () => false],
  ['fails to start', () => Promise.reject(new Error('No client'))],
])('reports unavailable when the platform %s', async (_description, start) => {
  const {nativeMidiInput, listener, transport} = createFixture();
  nativeMidiInput.start.mockImplementation(start);
  transport.start(listener);
  await flushPromises();
  expect(listener.onUnavailable).toHaveBeenCalledTimes(1);
});

it('closes the ports and reports nothing after it is stopped', async () => {
  const {nativeMidiInput, listener, transport} = createFixture();
  nativeMidiInput.start.mockResolvedValue(false);
  transport.start(listener)();
  await flushPromises();
  expect(nativeMidiInput.stop).toHaveBeenCalledTimes(1);
  expect(nativeMidiInput.onPacket.getListenerCount()).toBe(0);
  expect(listener.onUnavailable).not.toHaveBeenCalled();
});

it('opens the chooser on Android 12 once BLUETOOTH_CONNECT is granted', async () => {
  simulateAndroid(31);
  request.mockResolvedValue('granted');
  expect(await createFixture().transport.pairBluetooth()).toBe('finished');
  expect(request).toHaveBeenCalledWith('android.permission.BLUETOOTH_CONNECT');
});

it('opens no chooser when BLUETOOTH_CONNECT is refused', async () => {
  simulateAndroid(31);
  request.mockResolvedValue('blocked');
  const {nativeMidiInput, transport} = createFixture();
  expect(await transport.pairBluetooth()).toBe('denied');
  expect(nativeMidiInput.pairBluetooth).not.toHaveBeenCalled();
});

it('requests no permission before Android 12', async () => {
  simulateAndroid(30);
  await createFixture().transport.pairBluetooth();
  expect(request).not.toHaveBeenCalled();
});

it('maps an unknown pairing result to failed', async () => {
  const {nativeMidiInput, transport} = createFixture();
  nativeMidiInput.pairBluetooth.mockResolvedValue('other');
  expect(await transport.pairBluetooth()).toBe('failed');
});
