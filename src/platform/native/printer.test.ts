import {DeviceEventEmitter, NativeModules} from 'react-native';
import {printer} from './printer';

// The library reads its native module on import, so the mock is registered first.
jest.mock('react-native-tcp-socket', () => {
  require('react-native').NativeModules.TcpSockets = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    connect: jest.fn(),
    write: jest.fn(),
    end: jest.fn(),
    destroy: jest.fn(),
  };
  return jest.requireActual('react-native-tcp-socket');
});

const nativeModule: Record<'connect' | 'write' | 'end' | 'destroy', jest.Mock> =
  NativeModules.TcpSockets;

beforeEach(() => {
  jest.clearAllMocks();
});

/** `result` resolves with the error if the job rejects. */
function startJob() {
  const result = printer
    .sendBytes({host: 'printer.test', port: 9100}, Uint8Array.of(0x1b, 0x40))
    .catch(error => error);
  const [id] = nativeModule.connect.mock.lastCall;
  const emitEvent = (name: string, payload = {}) =>
    DeviceEventEmitter.emit(name, {id, connection: {}, msgId: 0, ...payload});
  return {id, result, emitEvent};
}

test('connects with a native timeout and without binding to an interface', () => {
  const {id} = startJob();

  expect(nativeModule.connect).toHaveBeenCalledWith(id, 'printer.test', 9100, {
    host: 'printer.test',
    port: 9100,
    connectTimeout: 5000,
  });
});

test('writes the bytes and ends the connection', async () => {
  const {id, result, emitEvent} = startJob();

  emitEvent('connect');
  emitEvent('written');

  expect(await result).toBeUndefined();
  expect(nativeModule.write.mock.calls).toEqual([[id, 'G0A=', 0]]);
  expect(nativeModule.end).toHaveBeenCalledWith(id);
});

test('rejects with notSent when the host is unreachable or local network access is denied', async () => {
  const {result, emitEvent} = startJob();

  emitEvent('error', {error: 'No route to host'});

  expect(await result).toMatchObject({
    kind: 'notSent',
    message: 'No route to host',
  });
});

test('rejects with notSent after the connect timeout', async () => {
  const {id, result} = startJob();

  jest.advanceTimersByTime(5000);

  expect(await result).toMatchObject({kind: 'notSent'});
  expect(nativeModule.destroy).toHaveBeenCalledWith(id);
});

test('writes nothing to a connection that opens after the timeout', () => {
  const {emitEvent} = startJob();

  jest.advanceTimersByTime(5000);
  emitEvent('connect');

  expect(nativeModule.write).not.toHaveBeenCalled();
});

test('rejects with interrupted after the write timeout', async () => {
  const {result, emitEvent} = startJob();

  emitEvent('connect');
  jest.advanceTimersByTime(10_000);

  expect(await result).toMatchObject({
    kind: 'interrupted',
    message: 'write timed out after 10000 ms',
  });
});

test.each([
  ['written', {err: 'Broken pipe'}],
  ['error', {error: 'Connection reset'}],
  ['close', {}],
])(
  'rejects with interrupted on the event %s %j during the write',
  async (name, payload) => {
    const {result, emitEvent} = startJob();

    emitEvent('connect');
    emitEvent(name, payload);

    expect(await result).toMatchObject({kind: 'interrupted'});
  },
);
