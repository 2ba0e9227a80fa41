import {DeviceEventEmitter} from 'react-native';
import {network} from './network';

// The library reads its native module on import, so the mock is registered first.
jest.mock('@react-native-community/netinfo', () => {
  require('react-native').NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: jest
      .fn()
      .mockResolvedValue({type: 'none', isConnected: false}),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

/** Emits the event as iOS does, without `isInternetReachable`. */
function emitConnectionChange(type: 'wifi' | 'none'): void {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    type,
    isConnected: type !== 'none',
  });
}

const listener = jest.fn();
let unsubscribe: () => void;

beforeEach(() => {
  jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new Error('Unexpected request'));
  unsubscribe = network.subscribe(listener);
  listener.mockClear();
});

afterEach(() => {
  unsubscribe();
});

test.each(['wifi', 'none'] as const)(
  'reports a change of the connection to %s',
  type => {
    emitConnectionChange(type);

    expect(listener).toHaveBeenCalledWith();
  },
);

test('reports nothing after unsubscribing', () => {
  unsubscribe();

  emitConnectionChange('wifi');

  expect(listener).not.toHaveBeenCalled();
});

test('sends no reachability request to a third party', () => {
  emitConnectionChange('wifi');

  expect(fetch).not.toHaveBeenCalled();
});
