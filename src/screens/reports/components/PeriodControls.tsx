import {StyleSheet, View} from 'react-native';
import {Button, IconButton} from '../../../components/Button';
import {Grid, Row} from '../../../components/layout';
import {usePickDate} from '../../../components/overlays/usePickDate';
import {
  type Segment,
  SegmentedControl,
} from '../../../components/SegmentedControl';
import {
  formatPeriod,
  type Period,
  type PeriodKind,
} from '../../../domain/reports/periods';
import {addDays} from '../../../domain/time';
import {useBusinessDate} from '../../../hooks/useBusinessDate';
import {useReportLayout} from '../useReportLayout';

const KIND_CHOICES: Segment<PeriodKind>[] = [
  {value: 'day', label: 'Day'},
  {value: 'week', label: 'Week'},
  {value: 'month', label: 'Month'},
];

interface PeriodControlsProps {
  period: Period;
  /** The date within `period` that the date picker opens on. */
  date: string;
  onChangeKind(kind: PeriodKind): void;
  onChangeDate(date: string): void;
}

export function PeriodControls({
  period,
  date,
  onChangeKind,
  onChangeDate,
}: PeriodControlsProps) {
  const layout = useReportLayout();
  const today = useBusinessDate();
  const pickDate = usePickDate();
  const periodLabel = formatPeriod(period, today);

  async function chooseDate(): Promise<void> {
    const pickedDate = await pickDate({
      title: 'Choose a date',
      value: date,
      maximumDate: today,
    });
    if (pickedDate) {
      onChangeDate(pickedDate);
    }
  }

  const kindControl = (
    <SegmentedControl
      label="Period"
      choices={KIND_CHOICES}
      value={period.kind}
      onChange={onChangeKind}
    />
  );
  const dateControl = (
    <Row gap="sm">
      <IconButton
        icon="chevron-back"
        label={`Previous ${period.kind}`}
        onPress={() => onChangeDate(addDays(period.startDate, -1))}
      />
      <Button
        fill
        label={periodLabel}
        accessibilityLabel={`${periodLabel}, choose a date`}
        icon="calendar-outline"
        variant="secondary"
        onPress={chooseDate}
      />
      <IconButton
        icon="chevron-forward"
        label={`Next ${period.kind}`}
        disabled={period.endDate >= today}
        onPress={() => onChangeDate(addDays(period.endDate, 1))}
      />
    </Row>
  );
  return layout === 'large' ? (
    <Row>
      <View style={styles.kindControl}>{kindControl}</View>
      <View style={styles.dateControl}>{dateControl}</View>
    </Row>
  ) : (
    <Grid columnCount={layout === 'small' ? 1 : 2} gap="sm">
      {kindControl}
      {dateControl}
    </Grid>
  );
}

// Fixed widths keep the arrows under the finger while the label changes.
const styles = StyleSheet.create({
  kindControl: {width: 280},
  dateControl: {width: 360},
});
