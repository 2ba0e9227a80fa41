import {listModifierNames} from '../../domain/menu/modifiers';
import {formatMoney} from '../../domain/money';
import {describeDiscount} from '../../domain/orders/discounts';
import {formatLineName} from '../../domain/orders/labels';
import {calculateLineTotalCents} from '../../domain/orders/totals';
import {joinDetails, preventBreaksAfterNumbers} from '../../domain/text';
import type {OrderLine} from '../../domain/types';
import {useCurrency} from '../../hooks/useCurrency';
import {ItemPicture} from '../illustrations/ItemPicture';
import {Column, Row} from '../layout';
import {Text} from '../Text';

export function OrderLineRow({line}: {line: OrderLine}) {
  const currency = useCurrency();
  return (
    <Row>
      <ItemPicture itemId={line.itemId} size={44} />
      <Column fill gap="xxs">
        <Text variant="bodyStrong">{formatLineName(line)}</Text>
        {line.modifiers.length > 0 && (
          <Text variant="caption" color="textMuted">
            {preventBreaksAfterNumbers(
              joinDetails(...listModifierNames(line.modifiers)),
            )}
          </Text>
        )}
        {line.note ? (
          <Text variant="caption" color="primaryText">
            “{line.note}”
          </Text>
        ) : null}
        {line.discount && (
          <Text variant="caption" color="successText">
            {describeDiscount(line.discount, currency)}
          </Text>
        )}
      </Column>
      <Text variant="bodyStrong" tabular>
        {formatMoney(calculateLineTotalCents(line), currency)}
      </Text>
    </Row>
  );
}
