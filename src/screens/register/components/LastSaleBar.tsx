import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {Column, Row} from '../../../components/layout';
import {PrintReceiptButton} from '../../../components/printing/PrintReceiptButton';
import {Text} from '../../../components/Text';
import {formatMoney} from '../../../domain/money';
import {formatOrderNumber} from '../../../domain/orders/numbers';
import {joinDetails} from '../../../domain/text';
import {selectLastSale} from '../../../features/checkout/selectors';
import {selectReceiptPrinter} from '../../../features/printing/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useCurrency} from '../../../hooks/useCurrency';

/** Prints the last receipt once its summary has closed. Renders nothing without a receipt printer. */
export function LastSaleBar({style}: {style: StyleProp<ViewStyle>}) {
  const currency = useCurrency();
  const printer = useAppSelector(selectReceiptPrinter);
  const order = useAppSelector(state => printer && selectLastSale(state));

  if (!printer || !order) {
    return null;
  }
  return (
    <Row style={style}>
      <Column fill style={styles.summary}>
        <Text variant="caption" color="textMuted">
          {joinDetails('Last sale', formatOrderNumber(order))}
        </Text>
        <Text variant="title" tabular>
          {formatMoney(order.totalCents, currency)}
        </Text>
      </Column>
      <Row style={styles.action}>
        <PrintReceiptButton orderId={order.id} printerId={printer.id} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: {paddingLeft: 10},
  action: {width: 128},
});
