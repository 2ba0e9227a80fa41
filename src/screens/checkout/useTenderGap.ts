import {useIsWide} from '../../hooks/useIsWide';
import type {SpacingName} from '../../theme/tokens';
import {useIsShort} from './useIsShort';

/** A short phone needs the small gap to fit the keypad below a banner and a split's notice. */
export function useTenderGap(): SpacingName {
  const phoneGap = useIsShort() ? 'sm' : 'md';
  return useIsWide() ? 'lg' : phoneGap;
}
