import {once} from 'node:events';
import {createServer} from 'node:net';

const MAX_PORT = 65_535;

/** Rejects unless `port`, the value of the environment variable `variableName`, can be bound on `host`. */
export async function verifyPortIsFree(
  variableName: string,
  host: string,
  port: string,
): Promise<void> {
  if (!/^[1-9]\d*$/.test(port) || Number(port) > MAX_PORT) {
    throw new Error(
      `${variableName} must be an integer from 1 to ${MAX_PORT}, not "${port}".`,
    );
  }
  const server = createServer().listen(Number(port), host);
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new Error(
          `Port ${port} is in use. Stop the process that listens on it, or set ${variableName} to another port.`,
        )
      : error;
  });
  await once(server.close(), 'close');
}
