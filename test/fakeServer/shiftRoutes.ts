import type {TimeEntry} from '../../src/domain/types';
import type {FakeServer} from './FakeServer';

/** Serves `pastEntries`, which no pull brings to a device. */
export function attachShiftRoutes(
  server: FakeServer,
  pastEntries: TimeEntry[],
) {
  server.routes['GET /time-entries'] = ({params: {startDate, endDate}}) => [
    200,
    pastEntries.filter(
      ({businessDate}) => businessDate >= startDate && businessDate <= endDate,
    ),
  ];
}
