import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconTile} from '../../components/IconTile';
import {Grid} from '../../components/layout';
import {Screen} from '../../components/Screen';
import {canOpenSection} from '../../domain/permissions';
import {selectFlaggedOrders} from '../../features/orders/selectors';
import {selectCurrentStaff} from '../../features/staff/selectors';
import {selectRejectedEntries} from '../../features/syncStatus/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useIsMedium} from '../../hooks/useIsWide';
import type {ScreenProps} from '../../navigation/routes';
import {FlaggedOrderCard} from './components/FlaggedOrderCard';
import {RejectedChangeCard} from './components/RejectedChangeCard';

export function NeedsReviewScreen({navigation}: ScreenProps<'NeedsReview'>) {
  const isMedium = useIsMedium();
  const entries = useAppSelector(selectRejectedEntries);
  const {role} = useAppSelector(selectCurrentStaff);
  const flaggedOrders = useAppSelector(selectFlaggedOrders);
  const orders = canOpenSection(role, 'Orders') ? flaggedOrders : [];
  const hasItems = orders.length + entries.length > 0;
  return (
    <Screen
      scroll={hasItems}
      title="Needs review"
      subtitle="For a manager to settle"
      onBack={navigation.goBack}>
      {hasItems ? (
        <Grid columnCount={isMedium ? 2 : 1}>
          {orders.map(order => (
            <FlaggedOrderCard key={order.id} order={order} />
          ))}
          {entries.map(entry => (
            <RejectedChangeCard key={entry.change.id} entry={entry} />
          ))}
        </Grid>
      ) : (
        <EmptyState
          picture={<IconTile icon="checkmark-done" tone="success" size={72} />}
          title="Nothing needs review"
          message="An order whose money doesn’t add up, or a change that the server refuses, waits here for a manager.">
          <Button size="large" label="Done" onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
