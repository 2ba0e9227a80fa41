import {useWindowDimensions} from 'react-native';
import {sizes} from '../theme/tokens';

/** Whether the window has room for the tablet layout. Follows rotation and split view. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.tabletMinWidth;
}

/** Returns the padding between the screen's edge and its content. */
export function useGutter(): number {
  return useIsWide() ? 20 : 16;
}
