import {Fragment} from 'react';
import {StyleSheet} from 'react-native';
import {buildReceipt, type ReceiptRow} from '../../domain/orders/receipt';
import type {Order} from '../../domain/types';
import {selectStore} from '../../features/session/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useRuntime} from '../../hooks/useRuntime';
import {spacing} from '../../theme/tokens';
import {Column, Divider, Row} from '../layout';
import {QrCode} from '../QrCode';
import {Text} from '../Text';
import {ValueRow} from '../ValueRow';

function ReceiptRowView({row}: {row: ReceiptRow}) {
  switch (row.kind) {
    case 'item':
      return (
        <Row align="flex-start">
          <Text fill variant="bodyStrong">
            {row.label}
          </Text>
          <Text variant="bodyStrong" tabular>
            {row.value}
          </Text>
        </Row>
      );
    case 'detail':
      return (
        <Text variant="caption" color="textMuted" style={styles.detail}>
          {row.label}
        </Text>
      );
    case 'amount':
      return <ValueRow label={row.label} value={row.value} />;
    case 'total':
      return <ValueRow emphasis="total" label={row.label} value={row.value} />;
  }
}

function ReceiptRows({rows}: {rows: ReceiptRow[]}) {
  return (
    <Column gap="sm">
      {rows.map((row, index) => (
        <ReceiptRowView key={index} row={row} />
      ))}
    </Column>
  );
}

interface ReceiptViewProps {
  order: Order;
  /** For a screen that already names the store and the order. */
  hidesHeader?: boolean;
}

export function ReceiptView({order, hidesHeader}: ReceiptViewProps) {
  const {title, headerLines, sections, tracking} = buildReceipt(
    order,
    useAppSelector(selectStore),
    useRuntime().api.serverUrl,
  );
  return (
    <Column gap="lg">
      {!hidesHeader && (
        <Column gap="xxs">
          <Text variant="heading" align="center">
            {title}
          </Text>
          {headerLines.map(line => (
            <Text key={line} color="textMuted" align="center">
              {line}
            </Text>
          ))}
        </Column>
      )}
      {sections.map((rows, index) => (
        <Fragment key={index}>
          <Divider />
          <ReceiptRows rows={rows} />
        </Fragment>
      ))}
      {tracking && (
        <Column gap="xs" align="center">
          <QrCode
            label="Order tracking QR code"
            value={tracking.url}
            size={132}
            quietZone="lg"
          />
          <Text variant="caption" color="textMuted">
            {tracking.caption}
          </Text>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  detail: {marginTop: spacing.xxs - spacing.sm},
});
