import {useConfirm} from '../../components/overlays/useConfirm';
import {selectRecord} from '../../features/records/selectors';
import {selectIsSoldOut, type Sellable} from '../../features/soldOut/selectors';
import {setSoldOut} from '../../features/soldOut/thunks';
import {useAppDispatch, useAppSelector, useGetState} from '../../hooks/redux';
import {useRunAction} from '../../hooks/useAsyncAction';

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
  const confirm = useConfirm();
  const runAction = useRunAction('Not saved');
  const isSoldOut = useAppSelector(state =>
    selectIsSoldOut(state, sellable, businessDate),
  );

  async function toggleSoldOut(): Promise<void> {
    const {name} =
      selectRecord(getState(), 'menuItem', sellable.stockItemId) ?? sellable;
    const isConfirmed = await confirm(
      isSoldOut
        ? {
            title: 'Back on sale?',
            message: `${name} is marked sold out for today.`,
            confirmLabel: 'Put on sale',
          }
        : {
            title: 'Sold out for today?',
            message: `No register will offer ${name} until tomorrow, or until someone puts it back on sale.`,
            confirmLabel: 'Mark sold out',
          },
    );
    if (isConfirmed) {
      await runAction(() => dispatch(setSoldOut(sellable, !isSoldOut)));
    }
  }

  return {isSoldOut, toggleSoldOut};
}
