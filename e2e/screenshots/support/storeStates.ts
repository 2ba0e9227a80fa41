/** Records for the states that the demo store's morning does not have. */
import {buildDough} from '../../../dev/seed/demoDough';
import {buildPastContext} from '../../../dev/seed/pastContext';
import {createMenuItem} from '../../../src/domain/menu/records';
import {createCountEntry} from '../../../src/domain/production/stockEntries';
import {createTimeEntry} from '../../../src/domain/shifts/timeClock';
import {tagRecords} from '../../../src/domain/tagRecords';
import type {Schemas} from '../../../src/domain/types';
import {selectBakedItems} from '../../../src/features/menu/selectors';
import {
  selectDoughBatches,
  selectRecipes,
} from '../../../src/features/production/selectors';
import {saveRecords} from '../../../src/features/records/thunks';
import {runHeadless} from './headless';

const DAY_MINUTES = 24 * 60;

type Account = Schemas['Credentials'];

function addRecords(
  account: Account,
  buildRecords: Parameters<typeof saveRecords>[0],
): Promise<void> {
  return runHeadless(account, app => app.dispatch(saveRecords(buildRecords)));
}

export function addLeftovers(account: Account): Promise<void> {
  return addRecords(account, (state, context) => {
    const yesterday = buildPastContext(state, context, DAY_MINUTES, 'baker');
    return tagRecords(
      'stockCount',
      selectBakedItems(state).map((item, index) =>
        createCountEntry(item.id, 3 * (index % 3), yesterday),
      ),
    );
  });
}

export function addOverdueDough(account: Account): Promise<void> {
  return addRecords(account, (state, context) => {
    const [recipe] = selectRecipes(state);
    const record = buildDough(
      {
        recipeName: recipe.name,
        flourG: 5000,
        mixedHoursAgo: recipe.maxRetardH + 4,
        state: 'retarding',
      },
      recipe,
      selectDoughBatches(state),
      minutesAgo => buildPastContext(state, context, minutesAgo, 'baker'),
    );
    return [{type: 'doughBatch', record}];
  });
}

export function addMissedClockOut(account: Account): Promise<void> {
  return addRecords(account, (state, context) => {
    const yesterday = buildPastContext(state, context, DAY_MINUTES, 'kitchen');
    return [{type: 'timeEntry', record: createTimeEntry(yesterday)}];
  });
}

/** Adds `itemCount` baked products with four-digit pars and stock. */
export function addBakedItems(
  account: Account,
  itemCount: number,
): Promise<void> {
  return addRecords(account, (state, context) => {
    const {categoryId, recipeId} = selectBakedItems(state)[0];
    const items = Array.from({length: itemCount}, (_, index) =>
      createMenuItem({
        name: `Rosemary and sea salt mini ${index + 1}`,
        categoryId,
        recipeId,
        priceCents: 150,
        bakedProduct: true,
        parLevel: 2400,
        sortOrder: index,
      }),
    );
    const counts = items.map(({id}) => createCountEntry(id, 1200, context));
    return [
      ...tagRecords('menuItem', items),
      ...tagRecords('stockCount', counts),
    ];
  });
}
