import {planImport} from '../../domain/menu/transfer/planImport';
import type {Menu, MenuFile} from '../../domain/menu/transfer/types';
import {createSelector} from '../createSelector';
import {selectRecipes} from '../production/selectors';
import {saveRecords} from '../records/thunks';
import type {AppThunk} from '../reduxStore';
import {selectStore} from '../session/selectors';
import {
  selectCategoriesWithItems,
  selectMenuItems,
  selectModifierGroups,
} from './selectors';

export const selectMenu = createSelector(
  [
    selectCategoriesWithItems,
    selectMenuItems,
    selectModifierGroups,
    selectRecipes,
  ],
  (categories, items, groups, recipes): Menu => ({
    categories,
    items,
    groups,
    recipes,
  }),
);

/** Plans against the latest menu, which may have changed since the preview. */
export function importMenuFile(file: MenuFile): AppThunk {
  return saveRecords(
    state =>
      planImport(file, selectMenu(state), selectStore(state).currency).records,
  );
}
