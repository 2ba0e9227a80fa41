import {expect} from '@playwright/test';
import {buildStoreSetup} from '../dev/seed/storeSetup';
import {createCategory, createMenuItem} from '../src/domain/menu/records';
import {YESTERDAY} from '../test/bakeBuilders';
import {test as baseTest} from './support/fixtures';
import {StockDevice} from './support/StockDevice';

const test = baseTest.extend<{devices: StockDevice[]}>({
  devices: async ({serverUrl, newAccount}, provide) => {
    const category = createCategory({name: 'Bagels'});
    const item = createMenuItem({
      name: 'Plain',
      priceCents: 250,
      categoryId: category.id,
      bakedProduct: true,
    });
    const devices: StockDevice[] = [];
    while (devices.length < 3) {
      const device = await StockDevice.start(serverUrl, item);
      await device.app.signIn(newAccount, buildStoreSetup());
      devices.push(device);
    }
    await devices[0].saveRecord({type: 'category', record: category});
    await devices[0].saveRecord({type: 'menuItem', record: item});
    await syncDevices(devices);
    await provide(devices);
    devices.forEach(device => device.app.stop());
  },
});

/** Pushes in the order of `devices`. The second pass pulls what the later ones pushed. */
async function syncDevices(devices: StockDevice[]) {
  for (const device of [...devices, ...devices]) {
    await device.syncOnce();
  }
}

function listOnHand(devices: StockDevice[]): number[] {
  return devices.map(device => device.getOnHand());
}

test('a stale Done does not add a batch again after a count', async ({
  devices,
}) => {
  const [baker, staleDevice] = devices;
  const bakeId = await baker.startBake(48, '06:44');
  await syncDevices(devices);

  await baker.finishBake(bakeId, '07:00');
  await baker.countStock(40, '07:30');
  await staleDevice.finishBake(bakeId, '08:00');
  await syncDevices(devices);

  expect(listOnHand(devices)).toEqual([40, 40, 40]);
});

test('offline sales of 3 and 4 from 10, then a batch of 48, give 51 on every device', async ({
  devices,
}) => {
  const [baker, register, secondRegister] = devices;
  await baker.countStock(10, '07:00');
  await syncDevices(devices);

  await register.sellPieces(3, '07:10');
  await secondRegister.sellPieces(4, '07:11');
  await baker.finishBake(await baker.startBake(48, '07:04'), '07:20');
  expect(listOnHand(devices)).toEqual([58, 7, 6]);
  await syncDevices(devices);

  expect(listOnHand(devices)).toEqual([51, 51, 51]);
});

test('a sale at 8:00 that syncs after a count at 8:05 does not change the count', async ({
  devices,
}) => {
  const [baker, register] = devices;

  await register.sellPieces(2, '08:00');
  await baker.countStock(20, '08:05');
  await syncDevices(devices);

  expect(listOnHand(devices)).toEqual([20, 20, 20]);
});

for (const [firstDecision, secondDecision, expectedOnHand] of [
  ['carryOver', 'waste', 60],
  ['waste', 'carryOver', 48],
] as const) {
  test(`with 48 baked, ${firstDecision} of yesterday's 12 gives ${expectedOnHand}, and a second decision is ignored`, async ({
    devices,
  }) => {
    const [baker, secondBaker] = devices;
    await baker.countStock(12, '15:00', YESTERDAY);
    await baker.finishBake(await baker.startBake(48, '04:44'), '05:00');
    await syncDevices(devices);

    await baker.resolveLeftovers(firstDecision);
    await secondBaker.resolveLeftovers(secondDecision);
    await syncDevices(devices);

    expect(listOnHand(devices)).toEqual(Array(3).fill(expectedOnHand));
    expect(devices.map(device => device.countStockEntries())).toEqual([
      2, 2, 2,
    ]);
  });
}
