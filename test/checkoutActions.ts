import {screen} from '@testing-library/react-native';
import {type AppOptions, launchSignedInApp} from './renderApp';
import {pressButton, pressControl} from './userActions';

/** Opens Checkout for one coffee: 300 cents, and 327 with tax. */
export async function launchCheckout(options?: AppOptions) {
  const app = await launchSignedInApp({
    role: 'cashier',
    section: 'Register',
    ...options,
  });
  await pressButton('Coffee');
  await pressButton(/^Charge/);
  return {
    ...app,
    getServerOrder: () => app.serverStore.listRecords('order')[0],
  };
}

export async function showQrCode() {
  await pressControl('radio', 'Online / QR');
  await pressButton('Show QR code');
}

export function queryQrCode() {
  return screen.queryByLabelText('Payment QR code');
}
