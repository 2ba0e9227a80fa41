import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import {Appearance, StyleSheet} from 'react-native';
import type {CalendarProps, DatePickerOptions} from '../types';

/** The pickers take instants and display them in the device's time zone. */
function convertToInstants({
  value,
  minimumDate,
  maximumDate,
}: DatePickerOptions) {
  return {
    value: moment(value).hour(12).toDate(),
    minimumDate: minimumDate ? moment(minimumDate).toDate() : undefined,
    maximumDate: moment(maximumDate).endOf('day').toDate(),
  };
}

function formatLocalDate(instant: Date): string {
  return moment(instant).format(moment.HTML5_FMT.DATE);
}

export function openDialog(options: DatePickerOptions): Promise<string | null> {
  // The dialog follows the activity's night mode, which the app's theme may differ from.
  Appearance.setColorScheme(options.colorScheme);
  return new Promise<string | null>((resolve, reject) =>
    DateTimePickerAndroid.open({
      ...convertToInstants(options),
      mode: 'date',
      onValueChange: (_event, instant) => resolve(formatLocalDate(instant)),
      onDismiss: () => resolve(null),
      onError: reject,
    }),
  ).finally(() => Appearance.setColorScheme('unspecified'));
}

export function Calendar({accentColor, onChange, ...options}: CalendarProps) {
  return (
    <DateTimePicker
      {...convertToInstants(options)}
      mode="date"
      display="inline"
      themeVariant={options.colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, instant) => onChange(formatLocalDate(instant))}
      style={styles.calendar}
    />
  );
}

const styles = StyleSheet.create({calendar: {alignSelf: 'center'}});
