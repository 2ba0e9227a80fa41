import {useCallback} from 'react';
import {useDialog} from '../../components/overlays/dialogs';
import {showToast} from '../../components/overlays/toasts';
import {getDefaultSelection} from '../../domain/menu/modifiers';
import {createLine} from '../../domain/orders/cart';
import type {MenuItem, OrderLine} from '../../domain/types';
import {lineAdded} from '../../features/cart/slice';
import {
  selectAllergyWarning,
  selectIsSoldOutForCart,
  selectStockWarnings,
} from '../../features/cart/warnings';
import {selectItemModifierGroups} from '../../features/menu/selectors';
import {useAppDispatch, useGetState} from '../../hooks/redux';
import {useRuntime} from '../../hooks/useRuntime';
import {ModifierSheet} from './components/ModifierSheet';

/** Returns a function that adds a line, and shows a toast for a warning that the line causes. */
function useAddLine(businessDate: string): (line: OrderLine) => void {
  const dispatch = useAppDispatch();
  const getState = useGetState();
  const {clock} = useRuntime();
  return useCallback(
    line => {
      const time = {now: clock.getNow(), businessDate};
      const previousWarnings = selectStockWarnings(getState(), time);
      dispatch(lineAdded(line));
      const newWarnings = selectStockWarnings(getState(), time).filter(
        warning => !previousWarnings.includes(warning),
      );
      const allergyWarning = selectAllergyWarning(getState(), line);
      if (allergyWarning) {
        showToast({
          tone: 'danger',
          title: `Check the ${line.nameSnapshot}`,
          message: allergyWarning,
        });
      } else if (newWarnings.length > 0) {
        showToast({
          tone: 'warning',
          title: 'Added, but check the stock',
          message: newWarnings.join('\n'),
        });
      }
    },
    [businessDate, clock, dispatch, getState],
  );
}

/** Returns a function that adds an item to the cart, through the modifier sheet if it has groups. */
export function useAddItem(businessDate: string): (item: MenuItem) => void {
  const getState = useGetState();
  const showDialog = useDialog();
  const addLine = useAddLine(businessDate);
  return useCallback(
    async item => {
      const state = getState();
      const groups = selectItemModifierGroups(state, item.id);
      const modifiers = getDefaultSelection(groups, option =>
        selectIsSoldOutForCart(state, option, businessDate),
      );
      const line = createLine(item, {modifiers});
      const chosenLine =
        groups.length === 0
          ? line
          : await showDialog<OrderLine>(close => (
              <ModifierSheet
                initialLine={line}
                submitLabel="Add"
                onClose={close}
              />
            ));
      if (chosenLine) {
        addLine(chosenLine);
      }
    },
    [addLine, businessDate, getState, showDialog],
  );
}
