import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';
import {Appearance} from 'react-native';
import type {DatePickerOptions} from '../types';
import {Calendar, openDialog} from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn()},
}));

const OPTIONS: DatePickerOptions = {
  value: '2026-01-10',
  minimumDate: '2026-01-01',
  maximumDate: '2026-01-16',
  colorScheme: 'dark',
};
const LOCAL_INSTANTS = {
  value: new Date(2026, 0, 10, 12),
  minimumDate: new Date(2026, 0, 1),
  maximumDate: new Date(2026, 0, 16, 23, 59, 59, 999),
};
const EVENT = {nativeEvent: {timestamp: 0, utcOffset: 0}};

describe('the Android dialog', () => {
  function showDialog() {
    const result = openDialog(OPTIONS);
    const [dialog] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall!;
    return {result, dialog};
  }

  test('includes both bounds in full, in local time', () => {
    expect(showDialog().dialog).toMatchObject(LOCAL_INSTANTS);
  });

  test.each([0, 23])(
    'returns the local date of an instant at hour %i',
    async hour => {
      const {result, dialog} = showDialog();

      dialog.onValueChange!(EVENT, new Date(2026, 0, 5, hour));

      expect(await result).toBe('2026-01-05');
    },
  );

  test('returns null when dismissed', async () => {
    const {result, dialog} = showDialog();

    dialog.onDismiss!();

    expect(await result).toBeNull();
  });

  test('rejects when it cannot open', async () => {
    const {result, dialog} = showDialog();

    dialog.onError!(new Error('E_NO_ACTIVITY'));

    await expect(result).rejects.toThrow('E_NO_ACTIVITY');
  });

  test('overrides the system color scheme only while it is open', async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    const {result, dialog} = showDialog();

    dialog.onDismiss!();
    await result;

    expect(setColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
  });
});

describe('the iOS calendar', () => {
  function renderCalendar(onChange = jest.fn()) {
    render(<Calendar {...OPTIONS} accentColor="blue" onChange={onChange} />);
    return jest.mocked(DateTimePicker).mock.lastCall![0];
  }

  test('has the bounds and the theme', () => {
    expect(renderCalendar()).toMatchObject({
      ...LOCAL_INSTANTS,
      themeVariant: 'dark',
      accentColor: 'blue',
    });
  });

  test('reports the local date', () => {
    const onChange = jest.fn();

    renderCalendar(onChange).onValueChange!(EVENT, new Date(2026, 0, 5, 23));

    expect(onChange).toHaveBeenCalledWith('2026-01-05');
  });
});
