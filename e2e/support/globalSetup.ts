import {rmSync} from 'node:fs';
import type {InlineConfig} from 'vite';
import {startPreviewServer} from '../../dev/preview/previewServer';
import {startScratchServer} from '../../dev/scripts/scratchServer';
import {MAIL_DIRECTORY} from './mail';

/** Starts the real server and the preview's production build. Returns the teardown. */
export async function startServices(previewConfig?: InlineConfig) {
  rmSync(MAIL_DIRECTORY, {recursive: true, force: true});
  process.env.EMAIL_FILE_PATH = MAIL_DIRECTORY;
  const server = await startScratchServer();
  try {
    process.env.VITE_SERVER_URL = server.url;
    process.env.E2E_DATABASE_URL = server.databaseUrl;
    const previewServer = await startPreviewServer(server.url, previewConfig);
    process.env.E2E_PREVIEW_URL = previewServer.url;
    return async () => {
      await previewServer.stop();
      await server.stop();
    };
  } catch (error) {
    await server.stop();
    throw error;
  }
}

export default () => startServices();
