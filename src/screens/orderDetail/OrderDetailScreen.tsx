import {useIsMedium} from '../../hooks/useIsWide';
import type {ScreenProps} from '../../navigation/routes';
import {OrderDetailView} from './components/OrderDetailView';

export function OrderDetailScreen({
  navigation,
  route,
}: ScreenProps<'OrderDetail'>) {
  return (
    <OrderDetailView
      orderId={route.params.orderId}
      columnCount={useIsMedium() ? 2 : 1}
      onBack={navigation.goBack}
    />
  );
}
