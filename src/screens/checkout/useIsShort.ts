import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** Whether the cash tender needs its compact sizes to fit the keypad in the window. */
export function useIsShort(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
