import {Illustration} from '../../../components/illustrations/Illustration';
import {Row} from '../../../components/layout';
import {countUnits} from '../../../domain/orders/totals';
import {formatCount} from '../../../domain/text';
import {selectCart} from '../../../features/cart/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {SectionTile} from './SectionTile';

export function RegisterTile() {
  const unitCount = useAppSelector(state =>
    countUnits(selectCart(state).lines),
  );
  return (
    <SectionTile
      isPrimary
      section="Register"
      icon="cart"
      summary={
        unitCount > 0
          ? `${formatCount(unitCount, 'item')} in the cart`
          : 'Take an order'
      }>
      <Row gap="xs" wrap>
        <Illustration name="bagel-everything" size={72} />
        <Illustration name="sandwich-lox" size={72} />
        <Illustration name="coffee" size={72} />
      </Row>
    </SectionTile>
  );
}
