import {createId} from '../../src/domain/ids';
import type {Schemas} from '../../src/domain/types';
import type {FakeServer} from './FakeServer';

/** The export routes. A test moves the latest export along by setting `status` and `progressPct`. */
export class FakeExports {
  readonly requests: Schemas['ExportRequest'][] = [];
  status: Schemas['Export']['status'] = 'queued';
  progressPct = 0;
  token = 'first';
  private id = '';

  constructor(server: FakeServer) {
    server.routes['POST /exports'] = ({body}) => {
      this.requests.push(body);
      this.id = createId();
      this.status = 'queued';
      return [202, this.buildExport()];
    };
    server.routes['GET /exports/:id'] = () => [200, this.buildExport()];
  }

  private buildExport(): Schemas['Export'] {
    const {id, status, progressPct, token} = this;
    const downloadPath =
      status === 'ready' ? `/exports/download?token=${token}` : null;
    return {id, status, progressPct, downloadPath};
  }
}
