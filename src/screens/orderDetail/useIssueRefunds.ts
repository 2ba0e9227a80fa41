import {showToast} from '../../components/overlays/toasts';
import type {RefundDraft} from '../../domain/orders/refunds';
import type {Order} from '../../domain/types';
import {issueRefunds} from '../../features/orders/moneyThunks';
import {selectRequiredRecord} from '../../features/records/selectors';
import {useAppDispatch, useGetState} from '../../hooks/redux';
import {useCurrency} from '../../hooks/useCurrency';
import {describeRefunds} from './describeRefunds';

export const NETWORK_REQUIRED_TITLE = 'An online refund needs the network';

/** Returns a function that gives back approved `drafts` of `order`, and says what went back. */
export function useIssueRefunds(
  order: Order,
): (drafts: RefundDraft[], managerId: string) => Promise<void> {
  const dispatch = useAppDispatch();
  const getState = useGetState();
  const currency = useCurrency();
  return async (drafts, managerId) => {
    const latest = selectRequiredRecord(getState(), 'order', order.id);
    if (latest.refunds.length !== order.refunds.length) {
      showToast({
        tone: 'warning',
        title: 'Nothing was refunded here',
        message: 'Another device has just refunded this order. Check it first.',
      });
      return;
    }
    const refunds = await dispatch(issueRefunds(order, drafts, managerId));
    // The screen itself shows a failed row, with the ways to settle it.
    const acceptedRefunds = refunds.filter(({status}) => status !== 'failed');
    if (acceptedRefunds.length > 0) {
      showToast({
        tone: 'success',
        title: 'Refund recorded',
        message: describeRefunds(acceptedRefunds, currency),
      });
    }
  };
}
