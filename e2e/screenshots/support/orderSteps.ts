/** Steps that change orders from another device. */
import {sellCartForCash} from '../../../dev/replay/sellCartForCash';
import {createLine} from '../../../src/domain/orders/cart';
import type {Schemas} from '../../../src/domain/types';
import {lineAdded} from '../../../src/features/cart/slice';
import {selectMenuItems} from '../../../src/features/menu/selectors';
import {selectOrders} from '../../../src/features/orders/selectors';
import {updateRecord} from '../../../src/features/records/thunks';
import {ORDER_SCENARIOS} from '../../support/orderScenarios';
import {runHeadless} from './headless';
import type {Step} from './steps';

/** Applies a scenario of `ORDER_SCENARIOS` to the open order of `customerName`. */
export function applyOrderScenario(
  account: Schemas['Credentials'],
  customerName: string,
  scenarioName: string,
): Step {
  return () =>
    runHeadless(account, app => {
      const {id} = selectOrders(app.getState()).find(
        order => order.state === 'open' && order.customerName === customerName,
      )!;
      return app.dispatch(
        updateRecord('order', id, (order, context) =>
          ORDER_SCENARIOS[scenarioName](order, {
            start: context,
            minutesLater: context,
            nextDay: context,
          }),
        ),
      );
    });
}

export function addPaidOrders(
  account: Schemas['Credentials'],
  orderCount: number,
): Step {
  return () =>
    runHeadless(account, async app => {
      const item = selectMenuItems(app.getState()).find(
        ({name}) => name === 'Espresso',
      )!;
      for (let index = 0; index < orderCount; index++) {
        app.dispatch(lineAdded(createLine(item)));
        await app.dispatch(sellCartForCash(500));
      }
    });
}
