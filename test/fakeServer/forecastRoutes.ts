import type {Schemas} from '../../src/domain/types';
import type {FakeServer} from './FakeServer';

export function attachForecastRoutes(
  server: FakeServer,
  report: Schemas['BakeReport'],
) {
  server.routes['GET /bake-report'] = () => [200, report];
}
