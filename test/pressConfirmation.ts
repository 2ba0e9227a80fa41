import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTime} from './userActions';

/** Matches the label alone, because the button that asked for the confirmation has the same text. */
export async function pressConfirmation(label: string) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime(0);
}
