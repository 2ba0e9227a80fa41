import {memo} from 'react';
import {FlatList} from 'react-native';
import {shallowEqual} from 'react-redux';
import {Column} from '../../../components/layout';
import {Text} from '../../../components/Text';
import type {BoardState} from '../../../domain/orders/board';
import type {Order} from '../../../domain/types';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {radii, spacing} from '../../../theme/tokens';
import {useAdvanceOrder} from '../useAdvanceOrder';
import {CompletedCard} from './CompletedCard';
import {OrderCard} from './OrderCard';

const EMPTY_MESSAGES: Record<BoardState, string> = {
  paid: 'No new orders',
  in_progress: 'Nothing being made',
  ready: 'Nothing to hand off',
  completed: 'None completed yet',
};

interface BoardColumnProps {
  state: BoardState;
  orders: Order[];
}

/** Each change of an order rebuilds every column's array, though it affects at most two. */
function arePropsEqual(
  previous: BoardColumnProps,
  next: BoardColumnProps,
): boolean {
  return (
    previous.state === next.state && shallowEqual(previous.orders, next.orders)
  );
}

export const BoardColumn = memo(({state, orders}: BoardColumnProps) => {
  const styles = useStyles();
  const advanceOrder = useAdvanceOrder();
  return (
    <FlatList
      data={orders}
      renderItem={({item: order}) =>
        state === 'completed' ? (
          <CompletedCard order={order} />
        ) : (
          <OrderCard order={order} onAdvance={advanceOrder} />
        )
      }
      initialNumToRender={state === 'completed' ? 10 : 5}
      windowSize={3}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.list}
      ListEmptyComponent={
        <Column style={styles.placeholder}>
          <Text color="textMuted" align="center">
            {EMPTY_MESSAGES[state]}
          </Text>
        </Column>
      }
    />
  );
}, arePropsEqual);

const useStyles = createThemedStyles(colors => ({
  list: {gap: spacing.md, paddingBottom: spacing.lg},
  placeholder: {
    padding: spacing.xxl,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
}));
