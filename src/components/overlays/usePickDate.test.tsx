import {act, renderHook} from '@testing-library/react-native';
import type {PropsWithChildren} from 'react';
import {TextInput} from 'react-native';
import {MemoryDatePicker} from '../../../dev/headless/MemoryDatePicker';
import {MemoryPlatform} from '../../../dev/headless/MemoryPlatform';
import {fillField, pressButton} from '../../../test/userActions';
import {Runtime} from '../../features/Runtime';
import {RuntimeContext} from '../../hooks/useRuntime';
import type {CalendarProps, DatePicker} from '../../platform/types';
import {DialogProvider} from './dialogs';
import {usePickDate} from './usePickDate';

const DATES = {value: '2026-01-10', maximumDate: '2026-01-16'};

function Calendar({value, onChange}: CalendarProps) {
  return <TextInput aria-label="Date" value={value} onChangeText={onChange} />;
}

/** Returns the mock that receives the result. */
async function openPicker(datePicker: DatePicker) {
  const runtime = new Runtime({...new MemoryPlatform(''), datePicker});
  const wrapper = ({children}: PropsWithChildren) => (
    <RuntimeContext value={runtime}>
      <DialogProvider>{children}</DialogProvider>
    </RuntimeContext>
  );
  const pickDate = renderHook(usePickDate, {wrapper}).result.current;
  const onResult = jest.fn();
  await act(async () => {
    pickDate({title: 'Report date', ...DATES}).then(onResult);
  });
  return onResult;
}

test('resolves with the date from a system dialog', async () => {
  const datePicker = new MemoryDatePicker();
  datePicker.dateToPick = '2026-01-05';

  expect(await openPicker(datePicker)).toHaveBeenCalledWith('2026-01-05');
  expect(datePicker.openedDialogs).toEqual([{...DATES, colorScheme: 'light'}]);
});

test('resolves with null if the system dialog fails to open', async () => {
  const openDialog = () => Promise.reject(new Error('No activity is attached'));

  expect(await openPicker({openDialog})).toHaveBeenCalledWith(null);
});

test.each([
  ['Done', '2026-01-05'],
  ['Close', null],
])(
  'after a change in the calendar, %s resolves with %s',
  async (button, expected) => {
    const onResult = await openPicker({Calendar});

    await fillField('Date', '2026-01-05');
    await pressButton(button);

    expect(onResult).toHaveBeenCalledWith(expected);
  },
);
