import {StyleSheet} from 'react-native';
import {Field} from '../../../components/form/Field';
import {listItemChoices} from '../../../components/form/itemChoices';
import {SelectField} from '../../../components/form/SelectField';
import {Column, Row} from '../../../components/layout';
import type {MenuItem} from '../../../domain/types';
import {selectBakedItems} from '../../../features/menu/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {QuantityField} from './QuantityField';

interface ProductQuantityFieldsProps {
  item: MenuItem | null;
  qty: number | null;
  itemError?: string;
  qtyHint?: string;
  qtyError?: string;
  onChangeItem(item: MenuItem): void;
}

/** Shares one row between the two fields, so that a small phone has room for the keypad. */
export function ProductQuantityFields({
  item,
  qty,
  itemError,
  qtyHint,
  qtyError,
  onChangeItem,
}: ProductQuantityFieldsProps) {
  const items = useAppSelector(selectBakedItems);
  return (
    <Field hint={qtyHint} error={qtyError}>
      <Row align="flex-start">
        <Column fill>
          <SelectField
            label="Product"
            choices={listItemChoices(items)}
            value={item?.id ?? null}
            error={itemError}
            onChange={itemId =>
              onChangeItem(items.find(({id}) => id === itemId)!)
            }
          />
        </Column>
        <Column style={styles.quantity}>
          <QuantityField label="Quantity" qty={qty} isInvalid={!!qtyError} />
        </Column>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({quantity: {width: 112}});
