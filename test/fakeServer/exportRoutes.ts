import {createId} from '../../src/domain/ids';
import type {Schemas} from '../../src/domain/types';
import type {FakeServer, RouteHandler} from './FakeServer';

/** The export routes. A test moves the latest export along by setting `status` and `progressPct`. */
class FakeExports {
  readonly requests: Schemas['ExportRequest'][] = [];
  status: Schemas['Export']['status'] = 'queued';
  progressPct = 0;
  token = 'first';
  private id = '';

  readonly routes: Record<string, RouteHandler> = {
    'POST /exports': ({body}) => {
      this.requests.push(body);
      this.id = createId();
      this.status = 'queued';
      return [202, this.buildExport()];
    },
    'GET /exports/:id': () => [200, this.buildExport()],
  };

  private buildExport(): Schemas['Export'] {
    const {id, status, progressPct, token} = this;
    const downloadPath =
      status === 'ready' ? `/exports/download?token=${token}` : null;
    return {id, status, progressPct, downloadPath};
  }
}

export function attachExportRoutes(server: FakeServer): FakeExports {
  const fakeExports = new FakeExports();
  Object.assign(server.routes, fakeExports.routes);
  return fakeExports;
}
