import {StyleSheet} from 'react-native';
import {Field} from '../../../components/form/Field';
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
            choices={items.map(({name}, index) => ({
              value: index,
              label: name,
            }))}
            value={items.findIndex(({id}) => id === item?.id)}
            error={itemError}
            onChange={index => onChangeItem(items[index])}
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
