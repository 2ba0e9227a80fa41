import {type ComponentType, useCallback, useState} from 'react';
import {useRuntime} from '../../hooks/useRuntime';
import type {CalendarProps, DatePickerOptions} from '../../platform/types';
import {useTheme} from '../../theme/ThemeProvider';
import {Button} from '../Button';
import {useDialog} from './dialogs';
import {Sheet} from './Sheet';
import {showToast} from './toasts';

interface DateRequest extends Omit<DatePickerOptions, 'colorScheme'> {
  /** Android's system dialog shows no title. */
  title: string;
}

/** Returns a function that asks for a `YYYY-MM-DD` date, and resolves with null if the user cancels. */
export function usePickDate(): (
  request: DateRequest,
) => Promise<string | null> {
  const {datePicker} = useRuntime().platform;
  const {scheme} = useTheme();
  const showDialog = useDialog();
  return useCallback(
    async ({title, ...dates}) => {
      if ('openDialog' in datePicker) {
        return datePicker
          .openDialog({...dates, colorScheme: scheme})
          .catch(() => {
            showToast({tone: 'danger', title: 'Could not open the calendar'});
            return null;
          });
      }
      const date = await showDialog<string>(close => (
        <CalendarSheet
          {...dates}
          title={title}
          Calendar={datePicker.Calendar}
          onClose={close}
        />
      ));
      return date ?? null;
    },
    [datePicker, scheme, showDialog],
  );
}

interface CalendarSheetProps extends DateRequest {
  Calendar: ComponentType<CalendarProps>;
  onClose(date?: string): void;
}

function CalendarSheet({
  title,
  value,
  Calendar,
  onClose,
  ...bounds
}: CalendarSheetProps) {
  const {scheme, colors} = useTheme();
  const [date, setDate] = useState(value);
  return (
    <Sheet
      title={title}
      width="narrow"
      onClose={() => onClose()}
      footer={
        <Button size="large" label="Done" onPress={() => onClose(date)} />
      }>
      <Calendar
        {...bounds}
        value={date}
        colorScheme={scheme}
        accentColor={colors.primary}
        onChange={setDate}
      />
    </Sheet>
  );
}
