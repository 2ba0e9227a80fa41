import {MemoryStorage} from '../../dev/headless/MemoryStorage';
import {COFFEE} from '../../test/builders';
import type {ConfirmedRecord} from '../domain/types';
import {RecordCache} from './RecordCache';

function buildVersion(revision: number): ConfirmedRecord {
  return {
    type: 'menuItem',
    record: COFFEE,
    revision,
    updatedAt: '2026-01-16T14:00:00.000Z',
  };
}

async function loadCache(storage: MemoryStorage): Promise<RecordCache> {
  const cache = new RecordCache(storage, 'record/', 'position');
  await cache.loadRecords(await storage.getAllKeys());
  await cache.loadPosition();
  return cache;
}

test.each([
  ['a later write', [[7], [5]]],
  ['the same write', [[7, 5]]],
])(
  'keeps the higher revision against a lower one in %s',
  async (_name, writes) => {
    const storage = new MemoryStorage();
    const cache = await loadCache(storage);

    for (const revisions of writes) {
      await cache.writeRecords(revisions.map(buildVersion));
    }

    expect(cache.listRecords()).toMatchObject([{revision: 7}]);
    expect((await loadCache(storage)).listRecords()).toMatchObject([
      {revision: 7},
    ]);
  },
);

test('does not advance the cursor when the records cannot be written', async () => {
  const storage = new MemoryStorage();
  const cache = await loadCache(storage);
  storage.isFull = true;

  await expect(
    cache.writeRecords([buildVersion(1)], {
      cursor: '1',
      hasCompletedFirstPull: true,
    }),
  ).rejects.toThrow('disk is full');

  expect(cache.position.cursor).toBeNull();
  expect(cache.listRecords()).toEqual([]);
});

test('stores the end of a first pull whose last page is empty', async () => {
  const storage = new MemoryStorage();
  const cache = await loadCache(storage);
  await cache.writeRecords([buildVersion(1)], {
    cursor: '1',
    hasCompletedFirstPull: false,
  });

  await cache.writeRecords([], {cursor: '1', hasCompletedFirstPull: true});

  expect((await loadCache(storage)).position.hasCompletedFirstPull).toBe(true);
});
