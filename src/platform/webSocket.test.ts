import {openWebSocket} from './webSocket';

function openConnection() {
  const socket = {
    send: jest.fn(),
    onopen: () => {},
    onmessage: (_event: {data: string}) => {},
    onclose: () => {},
  };
  Object.assign(globalThis, {WebSocket: jest.fn(() => socket)});
  const onMessage = jest.fn();
  const onClose = jest.fn();
  openWebSocket('ws://server.test/sync/socket', {
    onOpen: () => socket.send('token'),
    onMessage,
    onClose,
  });
  socket.onopen();
  return {socket, onMessage, onClose};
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

test('passes on the text of a message', () => {
  const {socket, onMessage} = openConnection();

  socket.onmessage({data: 'pull'});

  expect(onMessage.mock.calls).toEqual([['pull']]);
});

test('a closed connection is reported and sends no keepalive', () => {
  const {socket, onClose} = openConnection();

  socket.onclose();
  jest.advanceTimersByTime(30_000);

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(socket.send.mock.calls).toEqual([['token']]);
});
