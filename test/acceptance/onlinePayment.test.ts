import {screen} from '@testing-library/react-native';
import {MINUTE_MS, SECOND_MS} from '../../src/domain/time';
import {launchCheckout, queryQrCode, showQrCode} from '../checkoutActions';
import {advanceTime, getButton} from '../userActions';

test('acceptance 11: after 10 minutes a pending payment is not completed and the order is still open', async () => {
  const {getServerOrder} = await launchCheckout();
  await showQrCode();

  await advanceTime(10 * MINUTE_MS - SECOND_MS);
  expect(queryQrCode()).toBeOnTheScreen();
  await advanceTime(SECOND_MS);

  expect(screen.getByText('Payment not completed')).toBeOnTheScreen();
  expect(getButton('Pay with cash')).toBeEnabled();
  expect(getServerOrder()).toMatchObject({
    state: 'open',
    payments: [{method: 'online', status: 'failed'}],
  });
});
