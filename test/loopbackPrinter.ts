import {on, once} from 'node:events';
import net from 'node:net';
import {buffer} from 'node:stream/consumers';

const HOST = '127.0.0.1';

const servers: net.Server[] = [];
const sockets: net.Socket[] = [];

/** Listens on a free loopback port. A connection is not read until `waitForJob`. Needs real timers. */
export async function startLoopbackPrinter() {
  const server = net.createServer(socket => sockets.push(socket));
  const connections = on(server, 'connection');
  servers.push(server);
  await once(server.listen(0, HOST), 'listening');
  const {port} = server.address() as net.AddressInfo;

  async function waitForJob(): Promise<Buffer> {
    const [socket] = (await connections.next()).value;
    return buffer(socket);
  }

  return {server, address: {host: HOST, port}, waitForJob};
}

export async function stopLoopbackPrinters(): Promise<void> {
  sockets.splice(0).forEach(socket => socket.destroy());
  await Promise.all(
    servers.splice(0).map(server => once(server.close(), 'close')),
  );
}
