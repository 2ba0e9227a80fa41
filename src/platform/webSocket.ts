import type {Socket, SocketHandlers} from './types';

const KEEPALIVE_INTERVAL_MS = 15_000;

export function openWebSocket(url: string, handlers: SocketHandlers): Socket {
  const socket = new WebSocket(url);
  let keepaliveInterval: ReturnType<typeof setInterval> | undefined;
  socket.onopen = () => {
    handlers.onOpen();
    // A connection that the server dropped during an outage stays half-open until a write fails.
    keepaliveInterval = setInterval(
      () => socket.send('keepalive'),
      KEEPALIVE_INTERVAL_MS,
    );
  };
  socket.onmessage = ({data}) => handlers.onMessage(data);
  socket.onclose = () => {
    clearInterval(keepaliveInterval);
    handlers.onClose();
  };
  return socket;
}
