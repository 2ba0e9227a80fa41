import {createServerWithStore, startHeadlessDevice} from '../devices';
import {
  flushTasks,
  listOrderNumbers,
  restartOffline,
  sellItem,
} from './harness';

/** Starts a register, and a board whose socket messages wait until the test delivers them. */
async function startDevices() {
  const server = createServerWithStore();
  const register = await startHeadlessDevice(server);
  const deliveries: (() => void)[] = [];
  const {openSocket} = server;
  jest.spyOn(server, 'openSocket').mockImplementation((url, handlers) =>
    openSocket(url, {
      ...handlers,
      onMessage: message => deliveries.push(() => handlers.onMessage(message)),
    }),
  );
  const board = await startHeadlessDevice(server);
  await flushTasks();
  deliveries.length = 0;
  const httpAdapter = jest.spyOn(server, 'httpAdapter');

  return {
    server,
    board,
    listRequestMethods: () =>
      httpAdapter.mock.calls.map(([config]) => config.method),
    async sellItems(saleCount: number) {
      for (let index = 0; index < saleCount; index += 1) {
        await sellItem(register);
        await flushTasks();
      }
    },
    async deliverMessages(...indexes: number[]) {
      indexes.forEach(index => deliveries[index]());
      await flushTasks();
    },
  };
}

test('brings sales to another device with no request besides their pushes', async () => {
  const {board, sellItems, deliverMessages, listRequestMethods} =
    await startDevices();
  await sellItems(2);

  await deliverMessages(0, 1);

  expect(listOrderNumbers(board)).toEqual(['#1', '#2']);
  expect(listRequestMethods()).toEqual(['post', 'post']);
});

test('keeps the records of a page across a restart', async () => {
  const {server, board, sellItems, deliverMessages} = await startDevices();
  await sellItems(1);
  await deliverMessages(0);

  const restarted = await restartOffline(board, server);

  expect(listOrderNumbers(restarted)).toEqual(['#1']);
});

test('pulls when the previous page was lost', async () => {
  const {board, sellItems, deliverMessages} = await startDevices();
  await sellItems(2);

  await deliverMessages(1);

  expect(listOrderNumbers(board)).toEqual(['#1', '#2']);
});

test('pulls when the previous page could not be stored', async () => {
  const {board, sellItems, deliverMessages} = await startDevices();
  await sellItems(2);
  jest
    .spyOn(board.platform.storage, 'setMany')
    .mockRejectedValueOnce(new Error('The disk is full'));

  await deliverMessages(0, 1);

  expect(listOrderNumbers(board)).toEqual(['#1', '#2']);
});

test('pulls after its own push when it has missed a page', async () => {
  const {board, sellItems} = await startDevices();
  await sellItems(1);

  await sellItem(board);
  await flushTasks();

  expect(listOrderNumbers(board).sort()).toEqual(['#1', '#2']);
});

test('stores no page once the store is closed', async () => {
  const {board, sellItems, deliverMessages} = await startDevices();
  await sellItems(1);
  board.stop();

  await deliverMessages(0);

  expect(listOrderNumbers(board)).toEqual([]);
});
