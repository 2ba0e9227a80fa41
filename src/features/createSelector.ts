import {createSelectorCreator, lruMemoize} from '@reduxjs/toolkit';
import type {RootState} from './reduxStore';

/**
 * Caches only the latest result. The default cache keeps a result for every
 * primitive argument ever passed, such as each date or search query.
 */
export const createSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});

/** An input selector that passes on the selector's date argument. */
export function selectDateArgument(
  _state: RootState,
  businessDate: string,
): string {
  return businessDate;
}
