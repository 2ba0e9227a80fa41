import {memo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button, IconButton} from '../../../components/Button';
import {useCardStyles} from '../../../components/Card';
import {Column, Row, Spacer} from '../../../components/layout';
import {OrderLineRow} from '../../../components/orders/OrderLineRow';
import {useDialog} from '../../../components/overlays/dialogs';
import {Stepper} from '../../../components/Stepper';
import {Touchable} from '../../../components/Touchable';
import {MAX_LINE_QTY} from '../../../domain/orders/cart';
import type {OrderLine} from '../../../domain/types';
import {selectCart} from '../../../features/cart/selectors';
import {lineChanged, lineRemoved} from '../../../features/cart/slice';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import {radii, spacing} from '../../../theme/tokens';
import {ModifierSheet} from './ModifierSheet';

/** The cart's lines. Tapping one reveals its controls. */
export function CartLines() {
  const lines = useAppSelector(state => selectCart(state).lines);
  const [expandedLineId, setExpandedLineId] = useState<string | null>(null);
  return (
    <Column>
      {lines.map(line => (
        <CartLine
          key={line.id}
          line={line}
          isExpanded={line.id === expandedLineId}
          onExpand={setExpandedLineId}
        />
      ))}
    </Column>
  );
}

interface CartLineProps {
  line: OrderLine;
  isExpanded: boolean;
  onExpand(lineId: string | null): void;
}

const CartLine = memo(({line, isExpanded, onExpand}: CartLineProps) => {
  const cardStyles = useCardStyles();
  return (
    <Column style={isExpanded && [styles.expandedLine, cardStyles.selected]}>
      <Touchable
        label={`${line.qty} × ${line.nameSnapshot}`}
        aria-expanded={isExpanded}
        onPress={() => onExpand(isExpanded ? null : line.id)}
        style={styles.summary}>
        <OrderLineRow line={line} />
      </Touchable>
      {isExpanded && <LineControls line={line} />}
    </Column>
  );
});

function LineControls({line}: {line: OrderLine}) {
  const dispatch = useAppDispatch();
  const showDialog = useDialog();

  function editLine(): void {
    showDialog(close => (
      <ModifierSheet
        initialLine={line}
        submitLabel="Update"
        onSubmit={editedLine => dispatch(lineChanged(editedLine))}
        onClose={close}
      />
    ));
  }

  return (
    <Row gap="sm">
      <Stepper
        label={line.nameSnapshot}
        value={line.qty}
        min={1}
        max={MAX_LINE_QTY}
        onChange={qty => dispatch(lineChanged({...line, qty}))}
      />
      <Spacer />
      <Button variant="secondary" label="Edit" onPress={editLine} />
      <IconButton
        variant="danger"
        icon="trash-outline"
        label={`Remove ${line.nameSnapshot}`}
        onPress={() => dispatch(lineRemoved(line.id))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: {paddingVertical: 10},
  expandedLine: {
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
  },
});
