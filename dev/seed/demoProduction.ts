import {sumBy} from '../../src/domain/collections';
import {
  createBakeBatch,
  finishBake,
  moveToOven,
  startBoil,
} from '../../src/domain/production/bake';
import {moveDough} from '../../src/domain/production/dough';
import {
  createCountEntry,
  createWasteEntry,
  type WasteReason,
} from '../../src/domain/production/stockEntries';
import {tagRecords} from '../../src/domain/tagRecords';
import type {
  ActionContext,
  BakeBatch,
  DoughBatch,
  MenuItem,
  Recipe,
  StockCount,
  TypedRecord,
} from '../../src/domain/types';
import {selectBakedItems} from '../../src/features/menu/selectors';
import {
  selectDoughBatches,
  selectRecipes,
} from '../../src/features/production/selectors';
import type {RootState} from '../../src/features/reduxStore';
import {selectItemMovements} from '../../src/features/stock/selectors';
import {
  buildDough,
  type DoughPlan,
  type GetPastContext,
  UNFINISHED_DOUGH_PLANS,
} from './demoDough';
import {buildPastContext} from './pastContext';

const OPENING_COUNT_MINUTES_AGO = 185;
const TRAY_PIECE_COUNT = 6;
const FLOUR_G_PER_TRAY = 500;

/** What is left of each opening bake after the seeded sales. The default is two thirds of par. */
const REMAINING_QTY: Partial<Record<string, number>> = {
  Plain: 46,
  Everything: 9,
  Sesame: 0,
  Poppy: 22,
  Onion: 0,
  Salt: 14,
  'Whole wheat': 19,
};
const WASTE: Partial<Record<string, {qty: number; reason: WasteReason}>> = {
  Plain: {qty: 2, reason: 'dropped'},
  Salt: {qty: 3, reason: 'misshapen'},
};
/** With a 1 minute boil and 16 oven minutes: one is done, and no timer ends for 12 minutes. */
const RECENT_BAKES: Partial<Record<string, {qty: number; minutesAgo: number}>> =
  {
    Sesame: {qty: 48, minutesAgo: 25},
    Onion: {qty: 24, minutesAgo: 4},
    Poppy: {qty: 24, minutesAgo: 1.1},
  };

class ProductionBuilder {
  private readonly doughBatches: DoughBatch[] = [];
  private readonly bakeBatches: BakeBatch[] = [];
  private readonly stockEntries: StockCount[] = [];

  constructor(
    private readonly state: RootState,
    private readonly getPastContext: GetPastContext,
  ) {}

  buildRecords(): TypedRecord[] {
    for (const recipe of selectRecipes(this.state)) {
      const items = selectBakedItems(this.state).filter(
        item => item.recipeId === recipe.id,
      );
      this.addOpeningBakes(recipe, items);
      this.addRecentDough(recipe);
      items.forEach(item => this.addRecentBake(item));
    }
    return [
      ...tagRecords('doughBatch', this.doughBatches),
      ...tagRecords('bakeBatch', this.bakeBatches),
      ...tagRecords('stockCount', this.stockEntries),
    ];
  }

  private buildDough(
    recipe: Recipe,
    plan: Omit<DoughPlan, 'recipeName'>,
  ): DoughBatch {
    const knownBatches = [
      ...selectDoughBatches(this.state),
      ...this.doughBatches,
    ];
    return buildDough(
      {...plan, recipeName: recipe.name},
      recipe,
      knownBatches,
      this.getPastContext,
    );
  }

  /** Adds a batch that started `minutesAgo` and has taken each step that came due since. */
  private addBake(
    item: MenuItem,
    qty: number,
    doughBatchId: string | null,
    minutesAgo: number,
    lostQty = 0,
  ): void {
    const startContext = this.getPastContext(minutesAgo);
    let bake = startBoil(
      createBakeBatch(item, {qty, doughBatchId}, startContext),
      startContext,
    );
    const ovenMinutesAgo = minutesAgo - bake.boilSeconds / 60;
    const doneMinutesAgo = ovenMinutesAgo - bake.ovenMinutes;
    if (ovenMinutesAgo > 0) {
      bake = moveToOven(bake, this.getPastContext(ovenMinutesAgo));
    }
    if (doneMinutesAgo > 0) {
      bake = finishBake(bake, lostQty, this.getPastContext(doneMinutesAgo));
    }
    this.bakeBatches.push(bake);
  }

  /** Adds the item's opening count and waste, and returns the quantity counted. */
  private addStockEntries(item: MenuItem): number {
    const countContext = this.getPastContext(OPENING_COUNT_MINUTES_AGO);
    const {now} = this.getPastContext(0);
    const soldQty = sumBy(
      selectItemMovements(this.state, item.id).filter(
        ({kind, at}) => kind === 'sale' && at >= countContext.now && at <= now,
      ),
      sale => sale.qty,
    );
    const waste = WASTE[item.name];
    const openingQty =
      soldQty +
      (waste?.qty ?? 0) +
      (REMAINING_QTY[item.name] ?? Math.ceil((item.parLevel * 2) / 3));
    this.stockEntries.push(createCountEntry(item.id, openingQty, countContext));
    if (waste) {
      this.stockEntries.push(
        createWasteEntry(
          item.id,
          waste.qty,
          waste.reason,
          this.getPastContext(75),
        ),
      );
    }
    return openingQty;
  }

  private addOpeningBakes(recipe: Recipe, items: MenuItem[]): void {
    const bakes = items.map(item => {
      const openingQty = this.addStockEntries(item);
      return {
        item,
        openingQty,
        trayCount: Math.max(1, Math.ceil(openingQty / TRAY_PIECE_COUNT)),
      };
    });
    const totalTrayCount = sumBy(bakes, bake => bake.trayCount);
    if (totalTrayCount === 0) {
      return;
    }
    const dough = this.buildDough(recipe, {
      flourG: totalTrayCount * FLOUR_G_PER_TRAY,
      mixedHoursAgo: 22,
      state: 'ready',
    });
    bakes.forEach(({item, openingQty, trayCount}, index) => {
      const qty = trayCount * TRAY_PIECE_COUNT;
      this.addBake(item, qty, dough.id, 210 + 10 * index, qty - openingQty);
    });
    this.doughBatches.push(
      moveDough(dough, 'used', this.getPastContext(OPENING_COUNT_MINUTES_AGO), {
        expectedPieces: totalTrayCount * TRAY_PIECE_COUNT,
      }),
    );
  }

  private addRecentDough(recipe: Recipe): void {
    if (recipe.name === 'Egg dough') {
      const dough = this.buildDough(recipe, {
        flourG: 2000,
        mixedHoursAgo: 3,
        state: 'bulk_proof',
      });
      this.doughBatches.push(
        moveDough(dough, 'discarded', this.getPastContext(90), {
          discardReason: 'Did not rise',
        }),
      );
    }
    for (const plan of UNFINISHED_DOUGH_PLANS) {
      if (plan.recipeName === recipe.name) {
        this.doughBatches.push(this.buildDough(recipe, plan));
      }
    }
  }

  private addRecentBake(item: MenuItem): void {
    const bake = RECENT_BAKES[item.name];
    const dough = this.doughBatches.find(
      ({recipeId, state}) => recipeId === item.recipeId && state === 'ready',
    );
    if (bake) {
      this.addBake(item, bake.qty, dough?.id ?? null, bake.minutesAgo);
    }
  }
}

/** Builds dough in every state and the morning's bakes, sized to the sales in `state`. */
export function buildDemoProduction(
  state: RootState,
  context: ActionContext,
): TypedRecord[] {
  return new ProductionBuilder(state, minutesAgo =>
    buildPastContext(state, context, minutesAgo, 'baker'),
  ).buildRecords();
}
