import {useEffect, useMemo, useState} from 'react';
import {Linking} from 'react-native';
import {shallowEqual} from 'react-redux';
import {showToast} from '../../../components/overlays/toasts';
import type {Schemas} from '../../../domain/types';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useRuntime} from '../../../hooks/useRuntime';
import {
  type FetchData,
  type ServerData,
  useServerData,
} from '../../../hooks/useServerData';
import {fetchExport, postExport} from '../../../services/exportsApi';

const POLL_INTERVAL_MS = 1000;

export interface ExportControls {
  /** Null until an export has been started with the current parameters. */
  job: ServerData<Schemas['Export']> | null;
  isBusy: boolean;
  startExport(): void;
  openDownload(): void;
}

/** Starts the export that `request` describes, and polls it until it is ready or has failed. */
export function useExport(request: Schemas['ExportRequest']): ExportControls {
  const {api} = useRuntime();
  const start = useAsyncAction('Couldn’t start the export');
  const download = useAsyncAction('Couldn’t download the file');
  const [started, setStarted] = useState<{
    id: string;
    request: Schemas['ExportRequest'];
  }>();
  const exportId =
    started && shallowEqual(started.request, request) ? started.id : null;
  const job = useServerData(
    useMemo<FetchData<Schemas['Export']> | null>(
      () => (exportId ? client => fetchExport(client, exportId) : null),
      [exportId],
    ),
  );
  const {data, reload} = job;

  useEffect(() => {
    if (data?.status === 'queued' || data?.status === 'running') {
      const timeout = setTimeout(reload, POLL_INTERVAL_MS);
      return () => clearTimeout(timeout);
    }
  }, [data, reload]);

  async function createExport(): Promise<void> {
    const {id} = await postExport(api, request);
    setStarted({id, request});
    // After a failed poll, the server returns the same unfinished export.
    reload();
  }

  async function openLink(): Promise<void> {
    // The link from the last poll may have expired.
    const {downloadPath} = await fetchExport(api, exportId!);
    await Linking.openURL(api.serverUrl + downloadPath).catch(() =>
      showToast({
        tone: 'danger',
        title: 'Couldn’t download the file',
        message: 'This device has no web browser that can open it.',
      }),
    );
  }

  return {
    job: exportId ? job : null,
    isBusy: start.isRunning || download.isRunning,
    startExport: () => start.runAction(createExport),
    openDownload: () => download.runAction(openLink),
  };
}
