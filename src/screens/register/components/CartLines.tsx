import {memo, useState} from 'react';
import {Button, IconButton} from '../../../components/Button';
import {useCardStyles} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Column, Row, Spacer} from '../../../components/layout';
import {DiscountSheet} from '../../../components/orders/DiscountSheet';
import {OrderLineRow} from '../../../components/orders/OrderLineRow';
import {useDialog} from '../../../components/overlays/dialogs';
import {Stepper} from '../../../components/Stepper';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {MAX_LINE_QTY} from '../../../domain/orders/cart';
import {formatLineName} from '../../../domain/orders/labels';
import {calculateLineTotalCents} from '../../../domain/orders/totals';
import type {OrderLine} from '../../../domain/types';
import {selectCart} from '../../../features/cart/selectors';
import {lineChanged, lineRemoved} from '../../../features/cart/slice';
import {selectAllergyWarning} from '../../../features/cart/warnings';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {radii, spacing} from '../../../theme/tokens';
import {ModifierSheet} from './ModifierSheet';

/** The cart's lines. Tapping one reveals its controls. */
export function CartLines() {
  const lines = useAppSelector(state => selectCart(state).lines);
  const [expandedLineId, setExpandedLineId] = useState<string | null>(null);
  return (
    <Column>
      {lines.map((line, index) => (
        <CartLine
          key={line.id}
          line={line}
          isExpanded={line.id === expandedLineId}
          hasDivider={index > 0 && lines[index - 1].id !== expandedLineId}
          onExpand={setExpandedLineId}
        />
      ))}
    </Column>
  );
}

interface CartLineProps {
  line: OrderLine;
  isExpanded: boolean;
  /** Separates it from the line above. */
  hasDivider: boolean;
  onExpand(lineId: string | null): void;
}

const CartLine = memo(
  ({line, isExpanded, hasDivider, onExpand}: CartLineProps) => {
    const styles = useStyles();
    const cardStyles = useCardStyles();
    const allergyWarning = useAppSelector(state =>
      selectAllergyWarning(state, line),
    );
    return (
      <Column
        style={
          isExpanded
            ? [styles.expandedLine, cardStyles.selected]
            : hasDivider && styles.dividedLine
        }>
        <Touchable
          label={formatLineName(line)}
          accessibilityHint={allergyWarning ?? undefined}
          aria-expanded={isExpanded}
          onPress={() => onExpand(isExpanded ? null : line.id)}
          style={styles.summary}>
          <OrderLineRow line={line} />
          {allergyWarning ? (
            <Row gap="xs">
              <Icon name="warning" size={16} color="dangerText" />
              <Text fill variant="badge" color="dangerText">
                {allergyWarning}
              </Text>
            </Row>
          ) : null}
        </Touchable>
        {isExpanded && <LineControls line={line} />}
      </Column>
    );
  },
);

function LineControls({line}: {line: OrderLine}) {
  const dispatch = useAppDispatch();
  const showDialog = useDialog();

  async function editLine(): Promise<void> {
    const editedLine = await showDialog<OrderLine>(close => (
      <ModifierSheet initialLine={line} submitLabel="Update" onClose={close} />
    ));
    if (editedLine) {
      dispatch(lineChanged(editedLine));
    }
  }

  function editDiscount(): void {
    showDialog(close => (
      <DiscountSheet
        targetName={formatLineName(line)}
        baseCents={calculateLineTotalCents(line)}
        discount={line.discount}
        onChange={discount => dispatch(lineChanged({...line, discount}))}
        onClose={close}
      />
    ));
  }

  return (
    <Row gap="xs" wrap>
      <Stepper
        label={line.nameSnapshot}
        value={line.qty}
        min={1}
        max={MAX_LINE_QTY}
        onChange={qty => dispatch(lineChanged({...line, qty}))}
      />
      <Spacer />
      <IconButton
        variant={line.discount ? 'tinted' : 'secondary'}
        icon="pricetag-outline"
        label={`Discount ${line.nameSnapshot}`}
        onPress={editDiscount}
      />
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

const useStyles = createThemedStyles(colors => ({
  summary: {gap: spacing.xs, paddingVertical: 10},
  dividedLine: {borderTopWidth: 1, borderColor: colors.border},
  expandedLine: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
  },
}));
