import {useState} from 'react';
import {WeekTable} from '../../../components/forecast/WeekTable';
import {ListGroup, ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/overlays/Sheet';
import {Text} from '../../../components/Text';
import {sumBy} from '../../../domain/collections';
import {
  explainMissingForecast,
  findDayForecast,
  FORECAST_METHOD,
  suggestDayQty,
  SUGGESTION_METHOD,
} from '../../../domain/forecast/forecast';
import {
  formatPieces,
  SHORT_WEEKDAY_NAMES,
} from '../../../domain/forecast/labels';
import {RUN_OUT_METHOD} from '../../../domain/forecast/runOut';
import {addDays, getWeekdayIndex} from '../../../domain/time';
import {
  selectForecastsByItemId,
  selectForecasts,
} from '../../../features/forecast/selectors';
import {selectBakedItems} from '../../../features/menu/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useBusinessDate} from '../../../hooks/useBusinessDate';

export function ForecastGroup() {
  const today = useBusinessDate();
  const items = useAppSelector(selectBakedItems);
  const forecastsByItemId = useAppSelector(selectForecastsByItemId);
  const missingReason = explainMissingForecast(
    useAppSelector(selectForecasts),
    today,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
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
  return (
    <>
      <ListGroup title="Forecast">
        <ListRow
          title="Next 7 days"
          detail={`${formatPieces(sumBy(rows, row => row.quantities[0]))} suggested today`}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && (
        <Sheet
          title="Next 7 days"
          subtitle="Suggested pieces, without orders placed ahead"
          onClose={() => setIsSheetOpen(false)}>
          <WeekTable
            dayLabels={dates.map(
              date => SHORT_WEEKDAY_NAMES[getWeekdayIndex(date)],
            )}
            rows={rows}
          />
          <Text variant="caption" color="textMuted">
            {`${FORECAST_METHOD} ${SUGGESTION_METHOD}\n\n${RUN_OUT_METHOD}`}
          </Text>
        </Sheet>
      )}
    </>
  );
}
