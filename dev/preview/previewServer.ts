import getPort from 'get-port';
import {rmSync} from 'node:fs';
import path from 'node:path';
import type {InlineConfig} from 'vite';

const HOST = '127.0.0.1';

interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

/** Builds the preview for production, and serves it on a free port. */
export async function startPreviewServer(
  serverUrl: string,
  configOverrides: InlineConfig = {},
): Promise<PreviewServer> {
  // With a static import, tsx rewrites a function whose source Vite copies into the bundle.
  const {build, preview} = await import('vite');
  process.env.VITE_SERVER_URL = serverUrl;
  const port = await getPort({host: HOST});
  // Each build embeds its own `serverUrl`, so two servers cannot share a directory.
  const outDir = path.resolve(`build/preview-${port}`);
  const config = {
    configFile: 'dev/preview/vite.config.mts',
    logLevel: 'error',
    build: {outDir},
    ...configOverrides,
  } as const;
  await build(config);
  const server = await preview({...config, preview: {host: HOST, port}});
  return {
    url: `http://${HOST}:${port}`,
    async stop() {
      await server.close();
      rmSync(outDir, {recursive: true});
    },
  };
}
