import {Column, Row} from '../../../components/layout';
import {Sheet} from '../../../components/overlays/Sheet';
import {formatCount} from '../../../domain/text';
import {
  selectCartTitle,
  selectCartUnitCount,
} from '../../../features/cart/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {CartOptions, CustomerButton} from './cartControls';
import {CartFooter, CartTotals} from './CartFooter';
import {CartLines} from './CartLines';
import {CartMenuButton} from './CartMenuButton';
import {StockNotice} from './StockNotice';

export function CartSheet({onClose}: {onClose(): void}) {
  const title = useAppSelector(selectCartTitle);
  const unitCount = useAppSelector(selectCartUnitCount);

  return (
    <Sheet
      title={title}
      subtitle={formatCount(unitCount, 'item')}
      onClose={onClose}
      footer={<CartFooter />}>
      <Column gap="sm">
        <Row gap="sm">
          <Column fill>
            <CustomerButton />
          </Column>
          <CartMenuButton />
        </Row>
        <CartOptions />
      </Column>
      <CartLines />
      <StockNotice />
      <CartTotals />
    </Sheet>
  );
}
