import {expectLabel} from '../../../test/assertions';
import {launchBakePlan} from '../../../test/bakeActions';
import {
  buildCountRecord,
  buildOvenRecord,
  buildSaleRecord,
  PLAIN,
  POPPY,
} from '../../../test/bakeBuilders';
import {advanceTime} from '../../../test/userActions';
import * as textModule from '../../components/Text';
import * as stockModule from '../../domain/production/stock';

function launchWith1500Orders(section: 'Bake' | 'Home') {
  const orders = Array.from({length: 1500}, (_, index) =>
    buildSaleRecord(1, '08:59', index % 2 === 0 ? PLAIN : POPPY),
  );
  return launchBakePlan(
    [
      buildCountRecord(800, '05:00'),
      buildCountRecord(800, '05:00', {item: POPPY}),
      buildOvenRecord(24, '08:50'),
      ...orders,
    ],
    {section, layout: 'tablet'},
  );
}

afterEach(() => jest.restoreAllMocks());

test('with 1,500 orders, a sale recomputes stock only for its own item', async () => {
  const {serverStore} = await launchWith1500Orders('Bake');
  const calculateOnHand = jest.spyOn(stockModule, 'calculateOnHand');

  serverStore.addRecords([buildSaleRecord(2, '09:00')]);
  await advanceTime(0);

  expectLabel('Plain: On hand 48');
  expectLabel('Poppy: On hand 50');
  // One call is for today, and one for yesterday's leftovers.
  expect(
    calculateOnHand.mock.calls.map(([movements]) => movements[0].itemId),
  ).toEqual([PLAIN.id, PLAIN.id]);
});

test.each([
  ['Bake', ['5:59']],
  ['Home', ['24 Plain, in the oven', '5:59']],
] as const)(
  'with 1,500 orders, a tick on %s renders only the timer',
  async (section, expectedTexts) => {
    // Without its memo, Text renders whenever its parent does.
    const renderText = jest.fn(textModule.Text.type);
    jest.replaceProperty(textModule, 'Text', renderText as never);
    await launchWith1500Orders(section);
    const calculateOnHand = jest.spyOn(stockModule, 'calculateOnHand');
    renderText.mockClear();

    await advanceTime(1000);

    expect(renderText.mock.calls.map(([props]) => props.children)).toEqual(
      expectedTexts,
    );
    expect(calculateOnHand).not.toHaveBeenCalled();
  },
);
