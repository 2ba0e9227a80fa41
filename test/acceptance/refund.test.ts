import {screen} from '@testing-library/react-native';
import {moveOrder} from '../../src/domain/orders/order';
import {buildContext} from '../builders';
import {launchWithOrder, openRefundWithReason} from '../orderActions';
import {buildSale} from '../orderBuilders';
import {enterPin, pressButton} from '../userActions';

test('acceptance 10: a cashier’s refund needs a manager override, then the order shows Refunded', async () => {
  const order = moveOrder(buildSale({}), 'completed', buildContext());
  const {getServerOrder, managerId} = await launchWithOrder(order, {
    role: 'cashier',
    section: 'Orders',
  });
  await pressButton('Details of #1');

  await openRefundWithReason();
  await pressButton('Refund $8.71');

  expect(screen.getByText('Manager approval')).toBeOnTheScreen();
  expect(getServerOrder().refunds).toEqual([]);

  await enterPin('1111');

  // The state badge and the history row.
  expect(screen.getAllByText('Refunded')).toHaveLength(2);
  expect(getServerOrder()).toMatchObject({
    state: 'refunded',
    refunds: [
      {amountCents: 871, reason: 'Wrong item', approvedById: managerId},
    ],
  });
});
