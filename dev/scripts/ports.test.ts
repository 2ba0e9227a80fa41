import {once} from 'node:events';
import {createServer, type AddressInfo, type Server} from 'node:net';
import {verifyPortIsFree} from './ports';

const HOST = '127.0.0.1';
let server: Server;
let port: string;

beforeEach(async () => {
  server = createServer().listen(0, HOST);
  await once(server, 'listening');
  port = String((server.address() as AddressInfo).port);
});

afterEach(() => {
  server.close();
});

test('names the variable to set when its port is in use', async () => {
  await expect(verifyPortIsFree('API_PORT', HOST, port)).rejects.toThrow(
    `Port ${port} is in use. Stop the process that listens on it, or set API_PORT to another port.`,
  );
});

test('leaves a free port free', async () => {
  await once(server.close(), 'close');

  await verifyPortIsFree('API_PORT', HOST, port);

  await expect(
    verifyPortIsFree('API_PORT', HOST, port),
  ).resolves.toBeUndefined();
});

test.each(['', '0', '65536', 'http'])('refuses the port "%s"', async value => {
  await expect(verifyPortIsFree('API_PORT', HOST, value)).rejects.toThrow(
    `API_PORT must be an integer from 1 to 65535, not "${value}".`,
  );
});
