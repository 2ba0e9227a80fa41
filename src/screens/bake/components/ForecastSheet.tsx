import {FlatList, StyleSheet} from 'react-native';
import {
  WeekHeader,
  type WeekQuantities,
  WeekRow,
} from '../../../components/forecast/WeekTable';
import {Column, Divider} from '../../../components/layout';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/overlays/Sheet';
import {
  FORECAST_METHOD,
  SUGGESTION_METHOD,
} from '../../../domain/forecast/forecast';
import {RUN_OUT_METHOD} from '../../../domain/forecast/runOut';
import {useIsMedium} from '../../../hooks/useIsWide';
import {spacing} from '../../../theme/tokens';

interface ForecastSheetProps {
  dayLabels: string[];
  rows: WeekQuantities[];
  onClose(): void;
}

export function ForecastSheet({dayLabels, rows, onClose}: ForecastSheetProps) {
  const layoutProps = {dayLabels, isStacked: !useIsMedium()};
  return (
    <Sheet
      holdsList
      title="Next 7 days"
      subtitle="Suggested pieces, without orders placed ahead"
      onClose={onClose}>
      <WeekHeader {...layoutProps} />
      <FlatList
        tabIndex={0}
        data={rows}
        initialNumToRender={16}
        windowSize={5}
        renderItem={({item: row}) => (
          <Column gap="md" style={styles.row}>
            <Divider />
            <WeekRow {...row} {...layoutProps} />
          </Column>
        )}
        ListFooterComponent={
          <Notice
            tone="neutral"
            title="How it is worked out"
            message={`${FORECAST_METHOD} ${SUGGESTION_METHOD}\n\n${RUN_OUT_METHOD}`}
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({row: {paddingBottom: spacing.md}});
