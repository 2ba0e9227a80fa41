import {Button, IconButton} from '../../../components/Button';
import {Column} from '../../../components/layout';
import {useDialog} from '../../../components/overlays/dialogs';
import {joinDetails} from '../../../domain/text';
import {selectUnpaidOrders} from '../../../features/cart/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useIsMedium} from '../../../hooks/useIsWide';
import {useAppNavigation} from '../../../navigation/routes';
import {spacing} from '../../../theme/tokens';
import {useOpenUnpaidOrder} from '../cartActions';
import {CountBubble} from './CountBubble';
import {type UnpaidOrderChoice, UnpaidOrdersSheet} from './UnpaidOrdersSheet';

export function UnpaidOrdersButton() {
  const isMedium = useIsMedium();
  const navigation = useAppNavigation();
  const showDialog = useDialog();
  const openUnpaidOrder = useOpenUnpaidOrder();
  const orderCount = useAppSelector(state => selectUnpaidOrders(state).length);

  async function chooseOrder(): Promise<void> {
    const choice = await showDialog<UnpaidOrderChoice>(close => (
      <UnpaidOrdersSheet onClose={close} />
    ));
    if (choice?.action === 'open') {
      await openUnpaidOrder(choice.order);
    } else if (choice) {
      navigation.navigate('OrderDetail', {orderId: choice.order.id});
    }
  }

  const buttonProps = {
    variant: 'secondary',
    icon: 'pause-circle-outline',
    label: joinDetails('Unpaid', orderCount > 0 && String(orderCount)),
    onPress: chooseOrder,
  } as const;
  return isMedium ? (
    <Button {...buttonProps} />
  ) : (
    <Column>
      <IconButton {...buttonProps} />
      <CountBubble count={orderCount} inset={-spacing.sm} />
    </Column>
  );
}
