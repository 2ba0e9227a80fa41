import {act, render, screen} from '@testing-library/react-native';
import {showToast, ToastHost} from './toasts';

function Hosts({isSheetOpen}: {isSheetOpen: boolean}) {
  return (
    <>
      <ToastHost />
      {isSheetOpen && <ToastHost />}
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
