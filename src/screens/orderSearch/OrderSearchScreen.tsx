import {useDeferredValue, useState} from 'react';
import {Keyboard, useWindowDimensions} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {EmptyState} from '../../components/EmptyState';
import {SearchField} from '../../components/form/SearchField';
import {IconTile} from '../../components/IconTile';
import {Column, Row} from '../../components/layout';
import {Screen} from '../../components/Screen';
import {cleanText} from '../../domain/text';
import {useIsWide} from '../../hooks/useIsWide';
import type {ScreenProps} from '../../navigation/routes';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {OrderDetailView} from '../orderDetail/components/OrderDetailView';
import {SearchResults} from './components/SearchResults';

const TWO_COLUMN_DETAIL_MIN_WINDOW_WIDTH = 1180;

/** The tablet layout opens an order beside the list. It outlasts a rotation, because its sheets may hold edits. */
export function OrderSearchScreen({navigation}: ScreenProps<'OrderSearch'>) {
  const styles = useStyles();
  const isWide = useIsWide();
  const {width} = useWindowDimensions();
  const [text, setText] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  // Deferred, so that the next keystroke interrupts the render of stale results.
  const query = useDeferredValue(cleanText(text));

  const openOrder = useLatestCallback((orderId: string) => {
    if (isWide) {
      Keyboard.dismiss();
      setSelectedId(orderId);
    } else {
      navigation.navigate('OrderDetail', {orderId});
    }
  });

  return (
    <Row fill gap="none" align="stretch">
      {(isWide || selectedId === null) && (
        <Column fill={!isWide} style={isWide && styles.listPane}>
          <Screen title="Find an order" onBack={navigation.goBack}>
            <SearchField
              autoFocus={selectedId === null}
              label="Number, name or phone"
              query={text}
              onChange={setText}
            />
            <SearchResults
              key={query}
              query={query}
              selectedId={selectedId}
              onOpen={openOrder}
            />
          </Screen>
        </Column>
      )}
      {selectedId !== null && (
        <OrderDetailView
          key={selectedId}
          orderId={selectedId}
          columnCount={width >= TWO_COLUMN_DETAIL_MIN_WINDOW_WIDTH ? 2 : 1}
          onBack={isWide ? undefined : () => setSelectedId(null)}
        />
      )}
      {isWide && selectedId === null && (
        <EmptyState
          picture={<IconTile icon="receipt-outline" tone="neutral" size={72} />}
          title="No order chosen"
          message="Tap one to see its items and payments, or to reprint or refund it."
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  listPane: {width: 380, borderRightWidth: 1, borderColor: colors.border},
}));
