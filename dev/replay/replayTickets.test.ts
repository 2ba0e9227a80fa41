import {createPlatform} from '../../test/devices';
import {CREDENTIALS, FakeServer} from '../../test/fakeServer/FakeServer';
import {replayTickets} from './replayTickets';

test('reports the same sales on the server as on the devices', async () => {
  const server = new FakeServer();

  const result = await replayTickets(
    [['Tea', 'Tea'], ['Bagel'], ['Tea'], ['Bagel', 'Tea']],
    {
      credentials: CREDENTIALS,
      createPlatform: () => createPlatform(server),
    },
  );

  expect(result).toEqual({
    serverOrderCount: 4,
    serverUnitsSold: 6,
    highestOrderNumber: 4,
    deviceTotalCents: 1176,
    serverTotalCents: 1176,
  });
  expect(
    server.store!.listRecords('order').filter(order => order.provisionalNumber),
  ).toHaveLength(1);
});
