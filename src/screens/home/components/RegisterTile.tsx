import {Illustration} from '../../../components/illustrations/Illustration';
import {Row} from '../../../components/layout';
import {formatCount} from '../../../domain/text';
import {selectCartUnitCount} from '../../../features/cart/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useIsWide} from '../../../hooks/useIsWide';
import {SectionTile} from './SectionTile';

export function RegisterTile() {
  const unitCount = useAppSelector(selectCartUnitCount);
  const pictureSize = useIsWide() ? 72 : 64;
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
        <Illustration name="bagel-everything" size={pictureSize} />
        <Illustration name="sandwich-lox" size={pictureSize} />
        <Illustration name="coffee" size={pictureSize} />
      </Row>
    </SectionTile>
  );
}
