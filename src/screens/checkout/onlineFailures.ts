import type {IconName} from '../../components/Icon';
import {describeError, RefusalError} from '../../services/errors';

/** Why the Online / QR tender has no code to show. */
export interface OnlineFailure {
  icon: IconName;
  title: string;
  message: string;
  canRetry: boolean;
}

export const NOT_COMPLETED: OnlineFailure = {
  icon: 'close-circle-outline',
  title: 'Payment not completed',
  message:
    'It was declined, or the code ran out of time. The order is still open.',
  canRetry: true,
};

export const OFFLINE: OnlineFailure = {
  icon: 'cloud-offline-outline',
  title: 'Online / QR needs a connection',
  message: 'Cash and card work as usual.',
  canRetry: false,
};

const NOT_SET_UP: OnlineFailure = {
  icon: 'construct-outline',
  title: 'Online / QR is not set up',
  message:
    'Ask the chain’s office to connect a payment service. Cash and card work as usual.',
  canRetry: false,
};

export function describeStartFailure(error: unknown): OnlineFailure {
  if (error instanceof RefusalError && error.code === 'payments_not_set_up') {
    return NOT_SET_UP;
  }
  return {
    icon: 'alert-circle-outline',
    title: 'The QR code could not be made',
    message: describeError(error),
    canRetry: true,
  };
}
