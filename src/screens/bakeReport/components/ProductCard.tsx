import {StyleSheet} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {FigureRow} from '../../../components/forecast/FigureRow';
import {WeekTable} from '../../../components/forecast/WeekTable';
import {ItemPicture} from '../../../components/illustrations/ItemPicture';
import {Divider, Row} from '../../../components/layout';
import {showToast} from '../../../components/overlays/toasts';
import {Text} from '../../../components/Text';
import type {ResultSummary} from '../../../domain/forecast/bakeReport';
import {
  hasWeekdayPars,
  suggestWeekdayPars,
} from '../../../domain/forecast/forecast';
import {SHORT_WEEKDAY_NAMES} from '../../../domain/forecast/labels';
import {getWeekdayPars} from '../../../domain/production/par';
import {formatQty} from '../../../domain/text';
import type {MenuItem} from '../../../domain/types';
import {selectForecastsByItemId} from '../../../features/forecast/selectors';
import {updateRecord} from '../../../features/records/thunks';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useBusinessDate} from '../../../hooks/useBusinessDate';
import {sizes} from '../../../theme/tokens';

interface ProductCardProps {
  item: MenuItem;
  summary: ResultSummary;
}

export function ProductCard({item, summary}: ProductCardProps) {
  const forecast = useAppSelector(selectForecastsByItemId).get(item.id);
  const suggestedPars = suggestWeekdayPars(forecast, useBusinessDate());
  const {soldQty, expectedQty, wastedQty, soldOutCount} = summary;
  return (
    <Card style={styles.card}>
      <Row gap="sm" style={styles.header}>
        <ItemPicture itemId={item.id} size={40} />
        <Text fill variant="heading" numberOfLines={2}>
          {item.name}
        </Text>
        {suggestedPars && (
          <ParControl item={item} weekdayPars={suggestedPars} />
        )}
      </Row>
      <FigureRow
        subject={item.name}
        figures={{
          Sold: formatQty(soldQty),
          Forecast: expectedQty === null ? '–' : formatQty(expectedQty),
          Waste: formatQty(wastedQty),
          'Sell-outs': formatQty(soldOutCount),
        }}
      />
      {suggestedPars && (
        <>
          <Divider />
          <WeekTable
            dayLabels={SHORT_WEEKDAY_NAMES}
            rows={[
              {
                label: 'Par now',
                quantities: getWeekdayPars(item),
                color: 'textMuted',
              },
              {
                label: 'Suggested',
                quantities: suggestedPars,
                color: 'primaryText',
              },
            ]}
          />
        </>
      )}
    </Card>
  );
}

function ParControl({
  item,
  weekdayPars,
}: {
  item: MenuItem;
  weekdayPars: number[];
}) {
  const dispatch = useAppDispatch();
  const {isRunning, runAction} = useAsyncAction('Pars not saved');

  async function savePars(): Promise<void> {
    await dispatch(
      updateRecord('menuItem', item.id, current => ({...current, weekdayPars})),
    );
    showToast({tone: 'success', title: `${item.name} has new pars`});
  }

  return hasWeekdayPars(item, weekdayPars) ? (
    <Badge tone="success" icon="checkmark" label="Pars in use" />
  ) : (
    <Button
      variant="tinted"
      label="Use pars"
      accessibilityLabel={`Use suggested pars for ${item.name}`}
      busy={isRunning}
      onPress={() => runAction(savePars)}
    />
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  header: {minHeight: sizes.minTouchTarget},
});
