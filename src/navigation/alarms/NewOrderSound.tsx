import {useEffect, useRef} from 'react';
import {showToast} from '../../components/overlays/toasts';
import {SECOND_MS} from '../../domain/time';
import {useBoardColumns} from '../../hooks/useBoard';
import {useRuntime} from '../../hooks/useRuntime';

const SOUND_THROTTLE_MS = 3 * SECOND_MS;

/** While mounted, plays a sound when an order enters the board's first column. */
export function NewOrderSound(): null {
  const {notifications} = useRuntime().platform;
  const orders = useBoardColumns().paid;
  const previousOrders = useRef(orders);
  const lastSoundMs = useRef(0);

  useEffect(() => {
    const previousIds = new Set(previousOrders.current.map(({id}) => id));
    previousOrders.current = orders;
    const hasNewOrder = orders.some(({id}) => !previousIds.has(id));
    // The difference is negative after the device's clock is set back.
    const isThrottled =
      Math.abs(Date.now() - lastSoundMs.current) < SOUND_THROTTLE_MS;
    if (hasNewOrder && !isThrottled) {
      lastSoundMs.current = Date.now();
      notifications.playOrderSound().catch(() =>
        showToast({
          tone: 'warning',
          title: 'New order',
          message: 'Its sound could not be played.',
        }),
      );
    }
  }, [notifications, orders]);
  return null;
}
