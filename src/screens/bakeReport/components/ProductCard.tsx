import {StyleSheet} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {FigureRow} from '../../../components/forecast/FigureRow';
import {WeekHeader, WeekRow} from '../../../components/forecast/WeekTable';
import {ItemPicture} from '../../../components/illustrations/ItemPicture';
import {Column, Divider, Row} from '../../../components/layout';
import {showToast} from '../../../components/overlays/toasts';
import {Text} from '../../../components/Text';
import {SHORT_WEEKDAY_NAMES} from '../../../domain/dateLabels';
import type {ResultSummary} from '../../../domain/forecast/bakeReport';
import {
  hasWeekdayPars,
  suggestWeekdayPars,
} from '../../../domain/forecast/forecast';
import {formatProductName} from '../../../domain/forecast/labels';
import {getWeekdayPars} from '../../../domain/production/par';
import {formatQty} from '../../../domain/text';
import type {MenuItem} from '../../../domain/types';
import {selectForecastsByItemId} from '../../../features/forecast/selectors';
import {saveWeekdayPars} from '../../../features/forecast/thunks';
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
        <ItemPicture itemId={item.id} size={32} />
        <Text fill variant="bodyStrong" numberOfLines={2}>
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
          <Column gap="sm">
            <WeekHeader dayLabels={SHORT_WEEKDAY_NAMES} />
            <WeekRow
              label="Par now"
              dayLabels={SHORT_WEEKDAY_NAMES}
              quantities={getWeekdayPars(item)}
              color="textMuted"
            />
            <WeekRow
              label="Suggested"
              dayLabels={SHORT_WEEKDAY_NAMES}
              quantities={suggestedPars}
              color="primaryText"
            />
          </Column>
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
    await dispatch(saveWeekdayPars(new Map([[item.id, weekdayPars]])));
    showToast({
      tone: 'success',
      title: `${formatProductName(item)} has new pars`,
    });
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
