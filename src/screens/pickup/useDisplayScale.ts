import {useWindowDimensions} from 'react-native';

const REFERENCE_LONG_SIDE = 1240;
const REFERENCE_SHORT_SIDE = 800;

/** Returns the window's size relative to a 10-inch tablet. The screen scales, since nobody scrolls it. */
export function useDisplayScale(): number {
  const {width, height} = useWindowDimensions();
  return Math.min(
    Math.max(width, height) / REFERENCE_LONG_SIDE,
    Math.min(width, height) / REFERENCE_SHORT_SIDE,
  );
}
