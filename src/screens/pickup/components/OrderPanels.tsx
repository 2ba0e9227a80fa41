import {useWindowDimensions} from 'react-native';
import {Logo} from '../../../components/illustrations/Logo';
import {Column, Row} from '../../../components/layout';
import {
  listPickupEntries,
  sortLatestReadyFirst,
} from '../../../domain/orders/pickupEntries';
import {useBoardColumns} from '../../../hooks/useBoard';
import {useDisplayScale} from '../useDisplayScale';
import {DisplayText} from './DisplayText';
import {OrderPanel} from './OrderPanel';

function WelcomeMessage() {
  return (
    <Column fill gap="lg" align="center" justify="center">
      <Logo size={180 * useDisplayScale()} />
      <DisplayText role="heading" size={72}>
        Welcome in
      </DisplayText>
      <DisplayText variant="body" size={32} color="textMuted">
        Order at the counter, then watch this screen.
      </DisplayText>
    </Column>
  );
}

export function OrderPanels() {
  const {width, height} = useWindowDimensions();
  const columns = useBoardColumns();
  const preparingEntries = listPickupEntries([
    ...columns.in_progress,
    ...columns.paid,
  ]);
  const readyEntries = listPickupEntries(sortLatestReadyFirst(columns.ready));
  if (preparingEntries.length + readyEntries.length === 0) {
    return <WelcomeMessage />;
  }
  const readyPanel = (
    <OrderPanel
      kind="ready"
      entries={readyEntries}
      columnCount={2}
      rowCount={3}
    />
  );
  return width > height ? (
    <Row fill align="stretch">
      <OrderPanel
        kind="preparing"
        entries={preparingEntries}
        columnCount={2}
        rowCount={4}
      />
      {readyPanel}
    </Row>
  ) : (
    <Column fill gap="md">
      {readyPanel}
      <OrderPanel
        kind="preparing"
        entries={preparingEntries}
        columnCount={3}
        rowCount={3}
      />
    </Column>
  );
}
