import {FlatList} from 'react-native';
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

export function BoardColumn({
  state,
  orders,
}: {
  state: BoardState;
  orders: Order[];
}) {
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
}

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
