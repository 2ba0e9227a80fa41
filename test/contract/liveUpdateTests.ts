import {EventEmitter, on} from 'node:events';
import {postSignOut} from '../../src/services/authApi';
import {postChanges, type PushOptions} from '../../src/services/syncApi';
import {getSocketUrl} from '../../src/sync/liveUpdates';
import {ContractClient, type ContractTest} from './ContractClient';

/** `readEvent` resolves with the next message, or with "closed". */
function connectSocket(
  client: ContractClient,
  token = client.tokenStore.getTokens()!.token,
) {
  const emitter = new EventEmitter();
  const events = on(emitter, 'event');
  const socket = client.platform.openSocket(
    getSocketUrl(client.api.serverUrl),
    {
      onOpen: () => socket.send(token),
      onMessage: message => emitter.emit('event', message),
      onClose: () => emitter.emit('event', 'closed'),
    },
  );
  return {
    socket,
    readEvent: async (): Promise<string> => (await events.next()).value[0],
  };
}

function pushSale(client: ContractClient, options?: PushOptions) {
  const change = client.buildChange(client.buildSale());
  return postChanges(client.api, [change], options);
}

export function defineLiveUpdateTests(test: ContractTest): void {
  test('tells a new socket to pull, then sends it the page of a push', async client => {
    const {endCheckpoint} = await client.pullPage();
    const {socket, readEvent} = connectSocket(client);
    expect(await readEvent()).toBe('pull');

    await pushSale(client);

    const page = JSON.parse(await readEvent());
    socket.close();
    expect(page).toMatchObject({
      records: [{type: 'order', record: {number: 1}}],
      startCheckpoint: endCheckpoint,
      hasMore: false,
    });
    expect(await client.pullPage(page.cursor)).toMatchObject({
      records: [],
      startCheckpoint: page.endCheckpoint,
    });
  });

  test('closes a socket whose token is invalid', async client => {
    expect(await connectSocket(client, 'expired').readEvent()).toBe('closed');
  });

  test('closes the socket of a signed-out device in place of a page', async (client, account) => {
    const secondClient = new ContractClient(account);
    await secondClient.signIn();
    const {readEvent} = connectSocket(secondClient);
    await readEvent();
    await postSignOut(secondClient.api);

    await pushSale(client);

    expect(await readEvent()).toBe('closed');
  });

  test('advances a current cursor in the response to a last batch', async client => {
    const {cursor} = await client.pullPage();

    const {page} = await pushSale(client, {cursor, isLastBatch: true});

    expect(await client.pullPage(page!.cursor)).toMatchObject({
      records: [],
      startCheckpoint: page!.endCheckpoint,
    });
  });

  test('does not advance a cursor that has missed a change', async client => {
    const {cursor} = await client.pullPage();
    await pushSale(client);

    const {page} = await pushSale(client, {cursor, isLastBatch: true});

    expect(page).toBeUndefined();
  });

  test('does not advance a cursor before the last batch', async client => {
    const {cursor} = await client.pullPage();

    const {page} = await pushSale(client, {cursor, isLastBatch: false});

    expect(page).toBeUndefined();
  });
}
