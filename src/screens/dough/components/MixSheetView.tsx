import {Button} from '../../../components/Button';
import {Column, Grid} from '../../../components/layout';
import {Notice} from '../../../components/Notice';
import {SectionLabel, Text} from '../../../components/Text';
import {sumBy} from '../../../domain/collections';
import {formatWeekday} from '../../../domain/dateLabels';
import {explainMissingForecast} from '../../../domain/forecast/forecast';
import {formatPieces} from '../../../domain/forecast/labels';
import {
  MIX_SHEET_METHOD,
  type MixRow,
  type MixSheet,
} from '../../../domain/forecast/mixSheet';
import {summarizeNames} from '../../../domain/names';
import {selectForecasts} from '../../../features/forecast/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {MixCard} from './MixCard';

interface MixSheetViewProps {
  mixSheet: MixSheet;
  columnCount: number;
  onMix(row: MixRow): void;
}

export function MixSheetView({
  mixSheet,
  columnCount,
  onMix,
}: MixSheetViewProps) {
  const {date, rows, itemsWithoutRecipe} = mixSheet;
  const missingReason = explainMissingForecast(
    useAppSelector(selectForecasts),
    date,
  );
  return (
    <Column gap="md">
      <SectionLabel>{`Mix for ${formatWeekday(date)}`}</SectionLabel>
      {rows.length === 0 && (
        <Notice
          tone="success"
          title={`${formatWeekday(date)} needs no dough`}
        />
      )}
      <Grid columnCount={columnCount}>
        {rows.map(row => (
          <MixCard key={row.recipe.id} row={row} onMix={onMix} />
        ))}
      </Grid>
      <Text variant="caption" color="textMuted">
        {MIX_SHEET_METHOD}
      </Text>
      {missingReason && <Notice tone="neutral" {...missingReason} />}
      {itemsWithoutRecipe.length > 0 && (
        <Notice
          tone="neutral"
          title={`Not counted: ${summarizeNames(itemsWithoutRecipe)}`}
          message="A manager can choose each product’s dough in the Menu editor."
        />
      )}
    </Column>
  );
}

interface MixSheetNoticeProps {
  mixSheet: MixSheet;
  onOpen(): void;
}

export function MixSheetNotice({mixSheet, onOpen}: MixSheetNoticeProps) {
  const {date, rows, toMixQty} = mixSheet;
  return (
    <Notice
      tone="primary"
      icon="calculator-outline"
      title={`${formatPieces(toMixQty)} to mix for ${formatWeekday(date)}`}
      message={`${sumBy(rows, row => row.flourG) / 1000} kg of flour`}
      action={
        <Button
          label="Open"
          accessibilityLabel="Open mix sheet"
          onPress={onOpen}
        />
      }
    />
  );
}
