import {openWebSocket} from './webSocket';

function openConnection() {
  const socket = {send: jest.fn(), onopen: () => {}, onclose: () => {}};
  Object.assign(globalThis, {WebSocket: jest.fn(() => socket)});
  const onClose = jest.fn();
  openWebSocket('ws://server.test/sync/socket', {
    onOpen: () => socket.send('token'),
    onMessage: jest.fn(),
    onClose,
  });
  socket.onopen();
  return {socket, onClose};
}

test('sends a keepalive every 15 seconds after the first message', () => {
  const {socket} = openConnection();

  jest.advanceTimersByTime(30_000);

  expect(socket.send.mock.calls).toEqual([
    ['token'],
    ['keepalive'],
    ['keepalive'],
  ]);
});

test('a closed connection is reported and sends no keepalive', () => {
  const {socket, onClose} = openConnection();

  socket.onclose();
  jest.advanceTimersByTime(30_000);

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(socket.send.mock.calls).toEqual([['token']]);
});
