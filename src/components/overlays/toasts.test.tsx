import {act, render, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {showToast, ToastHost} from './toasts';

function Hosts({isSheetOpen}: {isSheetOpen: boolean}) {
  return (
    <>
      <ToastHost />
      <View testID="sheet">{isSheetOpen && <ToastHost />}</View>
    </>
  );
}

function showToastAndCloseSheet(tone: 'success' | 'warning' | 'danger') {
  render(<Hosts isSheetOpen={false} />);
  screen.rerender(<Hosts isSheetOpen />);
  act(() => showToast({tone, title: 'Result'}));
  screen.rerender(<Hosts isSheetOpen={false} />);
}

test.each(['success', 'warning'] as const)(
  'a %s toast outlives the sheet that showed it',
  tone => {
    showToastAndCloseSheet(tone);

    expect(screen.getByText('Result')).toBeOnTheScreen();
  },
);

test('an error toast closes with its sheet', () => {
  showToastAndCloseSheet('danger');

  expect(screen.queryByText('Result')).toBeNull();
});

test('a toast outlives a sheet that closes in the same render', () => {
  render(<Hosts isSheetOpen />);

  act(() => {
    showToast({tone: 'success', title: 'Result'});
    screen.rerender(<Hosts isSheetOpen={false} />);
  });

  expect(screen.getByText('Result')).toBeOnTheScreen();
});

test('a toast shows in the open sheet after a toast below it has expired', () => {
  render(<Hosts isSheetOpen={false} />);
  act(() => showToast({tone: 'success', title: 'Earlier'}));
  screen.rerender(<Hosts isSheetOpen />);
  act(() => jest.advanceTimersByTime(3000));

  act(() => showToast({tone: 'danger', title: 'Result'}));

  expect(screen.getByTestId('sheet')).toHaveTextContent(/Result/);
});
