import {memo} from 'react';
import {ListGroup, ListRow} from '../../../components/ListRow';
import {useDialog} from '../../../components/overlays/dialogs';
import {sumBy} from '../../../domain/collections';
import {SHORT_WEEKDAY_NAMES} from '../../../domain/dateLabels';
import {
  explainMissingForecast,
  findDayForecast,
  suggestDayQty,
} from '../../../domain/forecast/forecast';
import {formatPieces} from '../../../domain/forecast/labels';
import {addDays, getWeekdayIndex} from '../../../domain/time';
import {
  selectForecasts,
  selectForecastsByItemId,
} from '../../../features/forecast/selectors';
import {selectBakedItems} from '../../../features/menu/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useBusinessDate} from '../../../hooks/useBusinessDate';
import {ForecastSheet} from './ForecastSheet';

export const ForecastGroup = memo(() => {
  const today = useBusinessDate();
  const items = useAppSelector(selectBakedItems);
  const forecastsByItemId = useAppSelector(selectForecastsByItemId);
  const missingReason = explainMissingForecast(
    useAppSelector(selectForecasts),
    today,
  );
  const showDialog = useDialog();
  if (missingReason) {
    return (
      <ListGroup title="Forecast">
        <ListRow title={missingReason.title} detail={missingReason.message} />
      </ListGroup>
    );
  }

  const dates = SHORT_WEEKDAY_NAMES.map((_name, index) =>
    addDays(today, index),
  );
  const rows = items.map(item => {
    const forecast = forecastsByItemId.get(item.id);
    const hasForecast = findDayForecast(forecast, today) !== undefined;
    return {
      label: hasForecast ? item.name : `${item.name} (par)`,
      color: hasForecast ? ('text' as const) : ('textMuted' as const),
      quantities: dates.map(date => suggestDayQty(item, forecast, date)),
    };
  });
  const dayLabels = dates.map(
    date => SHORT_WEEKDAY_NAMES[getWeekdayIndex(date)],
  );

  function openSheet(): void {
    showDialog(close => (
      <ForecastSheet dayLabels={dayLabels} rows={rows} onClose={close} />
    ));
  }

  return (
    <ListGroup title="Forecast">
      <ListRow
        title="Next 7 days"
        detail={`${formatPieces(sumBy(rows, row => row.quantities[0]))} suggested today`}
        onPress={openSheet}
      />
    </ListGroup>
  );
});
