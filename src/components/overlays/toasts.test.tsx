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

function showToastAndCloseSheet(tone: 'success' | 'danger') {
  render(<Hosts isSheetOpen={false} />);
  screen.rerender(<Hosts isSheetOpen />);
  act(() => showToast({tone, title: 'Result'}));
  screen.rerender(<Hosts isSheetOpen={false} />);
}

test('a success toast outlives the sheet that showed it', () => {
  showToastAndCloseSheet('success');

  expect(screen.getByText('Result')).toBeOnTheScreen();
});

test('an error toast closes with its sheet', () => {
  showToastAndCloseSheet('danger');

  expect(screen.queryByText('Result')).toBeNull();
});
