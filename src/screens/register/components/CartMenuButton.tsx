import {IconButton} from '../../../components/Button';
import {Icon, type IconName} from '../../../components/Icon';
import {ListGroup, ListRow} from '../../../components/ListRow';
import {useEditCartDiscount} from '../../../components/orders/useEditCartDiscount';
import {useDialog} from '../../../components/overlays/dialogs';
import {Sheet} from '../../../components/overlays/Sheet';
import {SoldOutSheet} from '../../../components/soldOut/SoldOutSheet';
import {formatOrderTitle} from '../../../domain/orders/numbers';
import {
  selectCart,
  selectIsCartInUse,
  selectSavedCartOrder,
} from '../../../features/cart/selectors';
import {selectLastSale} from '../../../features/checkout/selectors';
import {printReceipt} from '../../../features/printing/queueThunks';
import {selectReceiptPrinter} from '../../../features/printing/selectors';
import {useAppDispatch, useGetState} from '../../../hooks/redux';
import {useDiscardCart, useEditCustomer, useSaveUnpaid} from '../cartActions';
import {PickupTimeSheet} from './PickupTimeSheet';

interface MenuAction {
  title: string;
  detail?: string;
  icon: IconName;
  isHidden?: boolean;
  disabled?: boolean;
  onPress(): unknown;
}

function useListMenuActions(): () => MenuAction[] {
  const dispatch = useAppDispatch();
  const getState = useGetState();
  const showDialog = useDialog();
  const editDiscount = useEditCartDiscount();
  const editAllergies = useEditCustomer({focusesName: false});
  const saveUnpaid = useSaveUnpaid();
  const discardCart = useDiscardCart();
  const editPickupTime = () =>
    showDialog(close => <PickupTimeSheet onClose={close} />);
  const editSoldOutFlags = () =>
    showDialog(close => <SoldOutSheet onClose={close} />);

  return () => {
    const {lines, dueAt} = selectCart(getState());
    const savedOrder = selectSavedCartOrder(getState());
    // The cart's footer saves these orders, which cannot go back on hold.
    const isForKitchen = Boolean(dueAt ?? savedOrder?.kitchenAt);
    const isEmpty = lines.length === 0;
    const printer = selectReceiptPrinter(getState());
    const lastSale = printer && selectLastSale(getState());
    return [
      {
        title: 'Hold order',
        detail: 'Resume it on any register',
        icon: 'pause-circle-outline',
        isHidden: isForKitchen,
        disabled: isEmpty,
        onPress: () => saveUnpaid({sendsToKitchen: false}),
      },
      {
        title: 'Send to kitchen',
        detail: 'Take payment at pickup',
        icon: 'restaurant-outline',
        isHidden: isForKitchen,
        disabled: isEmpty,
        onPress: () => saveUnpaid({sendsToKitchen: true}),
      },
      {
        title: 'Schedule pickup',
        detail: 'Later orders and catering',
        icon: 'calendar-outline',
        onPress: editPickupTime,
      },
      {
        title: 'Discount',
        icon: 'pricetag-outline',
        disabled: isEmpty,
        onPress: editDiscount,
      },
      {title: 'Allergies', icon: 'medkit-outline', onPress: editAllergies},
      {title: 'Sold out today', icon: 'ban-outline', onPress: editSoldOutFlags},
      {
        title: 'Print last receipt',
        detail: lastSale && `Order ${formatOrderTitle(lastSale)}`,
        icon: 'print-outline',
        isHidden: !lastSale,
        onPress: () =>
          lastSale && dispatch(printReceipt(lastSale.id, printer.id)),
      },
      {
        title: savedOrder ? 'Close without saving' : 'Clear order',
        icon: savedOrder ? 'close-circle-outline' : 'trash-outline',
        disabled: !selectIsCartInUse(getState()),
        onPress: discardCart,
      },
    ];
  };
}

export function CartMenuButton() {
  const showDialog = useDialog();
  const listMenuActions = useListMenuActions();

  async function openMenu(): Promise<void> {
    const actions = listMenuActions().filter(action => !action.isHidden);
    const chosenAction = await showDialog<MenuAction>(close => (
      <Sheet title="Order options" width="narrow" onClose={() => close()}>
        <ListGroup>
          {actions.map(action => (
            <ListRow
              key={action.title}
              title={action.title}
              detail={action.detail}
              leading={<Icon name={action.icon} color="primaryText" />}
              disabled={action.disabled}
              onPress={() => close(action)}
            />
          ))}
        </ListGroup>
      </Sheet>
    ));
    chosenAction?.onPress();
  }

  return (
    <IconButton
      icon="ellipsis-horizontal"
      label="Order options"
      onPress={openMenu}
    />
  );
}
