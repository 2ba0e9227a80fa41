import {useWindowDimensions} from 'react-native';
import {sizes} from '../theme/tokens';

const MEDIUM_MIN_WINDOW_WIDTH = 700;
export const GUTTERS = {wide: 20, narrow: 16};

/** Whether the window has room for the tablet layout. Follows rotation and split view. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.tabletMinWidth;
}

/** Whether the window has room for two columns, as a tablet has in either orientation. */
export function useIsMedium(): boolean {
  return useWindowDimensions().width >= MEDIUM_MIN_WINDOW_WIDTH;
}

/** Returns the padding between the screen's edge and its content. */
export function useGutter(): number {
  return useIsWide() ? GUTTERS.wide : GUTTERS.narrow;
}
