import {useDialog} from '../../components/overlays/dialogs';
import {useConfirm} from '../../components/overlays/useConfirm';
import {selectIsSoldOutForCart} from '../../features/cart/warnings';
import {selectRecord} from '../../features/records/selectors';
import type {Sellable} from '../../features/soldOut/selectors';
import {setSoldOut} from '../../features/soldOut/thunks';
import {useAppDispatch, useAppSelector, useGetState} from '../../hooks/redux';
import {useRunAction} from '../../hooks/useAsyncAction';
import {PickupTimeSheet} from './components/PickupTimeSheet';
import {type SoldOutAction, SoldOutPrompt} from './components/SoldOutPrompt';

interface SoldOutToggle {
  isSoldOut: boolean;
  /** Asks, then marks the item or option sold out, or puts it back on sale. */
  toggleSoldOut(): Promise<void>;
}

export function useSoldOutToggle(
  sellable: Sellable,
  businessDate: string,
): SoldOutToggle {
  const dispatch = useAppDispatch();
  const getState = useGetState();
  const showDialog = useDialog();
  const confirm = useConfirm();
  const runAction = useRunAction('Not saved');
  const isSoldOut = useAppSelector(state =>
    selectIsSoldOutForCart(state, sellable, businessDate),
  );

  async function askToPutOnSale(name: string): Promise<boolean> {
    const action = await showDialog<SoldOutAction>(close => (
      <SoldOutPrompt name={name} onClose={close} />
    ));
    if (action === 'schedule') {
      await showDialog(close => <PickupTimeSheet onClose={close} />);
    }
    return action === 'putOnSale';
  }

  async function toggleSoldOut(): Promise<void> {
    const {name} =
      selectRecord(getState(), 'menuItem', sellable.stockItemId) ?? sellable;
    const isConfirmed = isSoldOut
      ? await askToPutOnSale(name)
      : await confirm({
          title: 'Sold out for today?',
          message: `No register will offer ${name} until tomorrow, or until someone puts it back on sale.`,
          confirmLabel: 'Mark sold out',
        });
    if (isConfirmed) {
      await runAction(() => dispatch(setSoldOut(sellable, !isSoldOut)));
    }
  }

  return {isSoldOut, toggleSoldOut};
}
