import {createSelectorCreator, lruMemoize} from '@reduxjs/toolkit';

/**
 * Caches only the latest result. The default cache keeps a result for every
 * primitive argument ever passed, such as each date or search query.
 */
export const createSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});
