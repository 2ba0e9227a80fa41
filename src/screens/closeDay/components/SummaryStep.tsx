import {IconTile} from '../../../components/IconTile';
import {Grid} from '../../../components/layout';
import {ListGroup, ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {formatQty} from '../../../domain/text';
import {selectDayReport} from '../../../features/reports/selectors';
import {selectLeftoverQty} from '../../../features/stock/leftoverSelectors';
import {selectIsOffline} from '../../../features/syncStatus/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useIsMedium} from '../../../hooks/useIsWide';
import {SalesCard, TendersCard} from '../../reports/components/moneyCards';
import type {StepProps} from '../useClosingSteps';
import {SummaryStats} from './SummaryStats';

export function SummaryStep({
  businessDate,
  blockingSteps,
  onSelectStep,
}: StepProps) {
  const isMedium = useIsMedium();
  const report = useAppSelector(state => selectDayReport(state, businessDate));
  const leftoverQty = useAppSelector(state =>
    selectLeftoverQty(state, businessDate),
  );
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <>
      {blockingSteps.length === 0 && (
        <Notice
          tone="success"
          title="The counter is closed for the day"
          message="No order, drawer or shift is still open."
        />
      )}
      {blockingSteps.length > 0 && (
        <ListGroup title="Still open">
          {blockingSteps.map(({name, icon, status}) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} tone="warning" size={40} />}
              title={name}
              detail={status}
              onPress={() => onSelectStep(name)}
            />
          ))}
        </ListGroup>
      )}
      {leftoverQty > 0 && (
        <ListGroup>
          <ListRow
            leading={<IconTile icon="basket-outline" size={40} />}
            title="Leftovers"
            detail={`${formatQty(leftoverQty)} kept for tomorrow`}
            onPress={() => onSelectStep('Leftovers')}
          />
        </ListGroup>
      )}
      {isOffline && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          title="These figures may still change"
          message="Sales on other devices are added when the connection is back."
        />
      )}
      <SummaryStats businessDate={businessDate} />
      <Grid columnCount={isMedium ? 2 : 1}>
        <SalesCard report={report} />
        <TendersCard report={report} />
      </Grid>
    </>
  );
}
