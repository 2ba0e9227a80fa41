import type {CalendarProps} from '../../src/platform/types';

/** The browser's date input, in place of the iOS calendar. */
export function BrowserCalendar({
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  accentColor,
  onChange,
}: CalendarProps) {
  return (
    <input
      required
      type="date"
      aria-label="Date"
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      style={{colorScheme, outlineColor: accentColor}}
      onChange={({target}) => {
        if (target.validity.valid) {
          onChange(target.value);
        }
      }}
    />
  );
}
