import type {PropsWithChildren} from 'react';
import {useIsMedium} from '../../hooks/useIsWide';
import {SplitColumns} from '../SplitColumns';

/** The two halves of a long form in a wide sheet. A tablet shows them side by side. */
export function FormColumns({children}: PropsWithChildren) {
  return <SplitColumns isSplit={useIsMedium()}>{children}</SplitColumns>;
}
