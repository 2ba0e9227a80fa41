import type {PropsWithChildren} from 'react';
import {useWindowDimensions} from 'react-native';
import {SplitColumns} from '../../components/SplitColumns';
import {useIsMedium, useIsWide} from '../../hooks/useIsWide';

const TWO_COLUMNS_BESIDE_SIDEBAR_MIN_WIDTH = 1100;

/** Whether an Admin page has room for two columns. */
export function useIsWidePage(): boolean {
  const {width} = useWindowDimensions();
  const isMedium = useIsMedium();
  return useIsWide() ? width >= TWO_COLUMNS_BESIDE_SIDEBAR_MIN_WIDTH : isMedium;
}

export function PageColumns({children}: PropsWithChildren) {
  return <SplitColumns isSplit={useIsWidePage()}>{children}</SplitColumns>;
}
