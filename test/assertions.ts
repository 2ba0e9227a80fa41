import {screen} from '@testing-library/react-native';

export function expectLabel(label: string) {
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
}

export function expectText(text: string) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}
