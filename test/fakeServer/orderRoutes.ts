import {sortBy} from '../../src/domain/collections';
import {matchesOrderQuery} from '../../src/domain/orders/search';
import type {Schemas} from '../../src/domain/types';
import type {FakeServer} from './FakeServer';

function getSortKey(businessDate: string, number: number | null): string {
  return businessDate + String(number).padStart(9, '0');
}

export function attachOrderRoutes(server: FakeServer, pageSize = 30) {
  server.routes['GET /orders'] = ({
    params: {query, afterDate, afterNumber},
  }) => {
    // A cursor from before the store's first record, so that the pull omits no expired record.
    const fullHistoryCursor = `0.0.${server.store!.epoch}`;
    const matches = server
      .store!.pullPage(fullHistoryCursor, Infinity)!
      .records.filter(confirmed => confirmed.type === 'order')
      .filter(
        ({record}) =>
          matchesOrderQuery(record, query) &&
          getSortKey(record.businessDate, record.number) <
            getSortKey(afterDate, afterNumber),
      );
    const page: Schemas['OrderSearchPage'] = {
      records: sortBy(matches, ({record}) =>
        getSortKey(record.businessDate, record.number),
      )
        .reverse()
        .slice(0, pageSize),
      hasMore: matches.length > pageSize,
    };
    return [200, page];
  };
}
