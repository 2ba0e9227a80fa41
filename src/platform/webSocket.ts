import type {Socket, SocketHandlers} from './types';

export function openWebSocket(url: string, handlers: SocketHandlers): Socket {
  const socket = new WebSocket(url);
  socket.onopen = handlers.onOpen;
  socket.onmessage = handlers.onMessage;
  socket.onclose = handlers.onClose;
  return socket;
}
