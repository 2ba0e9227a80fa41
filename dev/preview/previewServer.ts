import getPort from 'get-port';
import {build, preview} from 'vite';

const HOST = '127.0.0.1';

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

/** Builds the preview for production into `build/<buildName>`, and serves it on a free port. */
export async function startPreviewServer(
  serverUrl: string,
  buildName: string,
): Promise<PreviewServer> {
  process.env.VITE_SERVER_URL = serverUrl;
  const config = {
    configFile: 'dev/preview/vite.config.mts',
    logLevel: 'error',
    build: {outDir: `../../build/${buildName}`},
  } as const;
  await build(config);
  const port = await getPort({host: HOST});
  const server = await preview({...config, preview: {host: HOST, port}});
  return {url: `http://${HOST}:${port}`, stop: () => server.close()};
}
