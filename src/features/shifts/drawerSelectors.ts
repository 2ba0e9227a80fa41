import {sortBy} from '../../domain/collections';
import {
  type CashSummary,
  isInSession,
  listCashActivity,
  summarizeCash,
} from '../../domain/shifts/drawer';
import type {CashMovement, DrawerSession} from '../../domain/types';
import {createSelector} from '../createSelector';
import {selectOrders} from '../orders/selectors';
import {createListSelector, selectTable} from '../records/selectors';
import type {RootState} from '../reduxStore';
import {selectDevice} from '../session/selectors';

export interface Drawer {
  session: DrawerSession;
  deviceName: string;
  /** Newest first. */
  movements: CashMovement[];
  summary: CashSummary;
  /** The counted cash less the expected cash, or null while the session is open. */
  varianceCents: number | null;
}

const selectSessionsNewestFirst = createSelector(
  [createListSelector('drawerSession')],
  sessions => sortBy(sessions, session => session.openedAt).reverse(),
);

/** This device's open session, or else the one that it closed last. */
export function selectOwnSession(state: RootState): DrawerSession | undefined {
  const deviceId = selectDevice(state).id;
  return selectSessionsNewestFirst(state).find(
    session => session.deviceId === deviceId,
  );
}

/** The open and recently closed drawers of all devices, newest first. */
export const selectDrawers = createSelector(
  [
    selectSessionsNewestFirst,
    selectOrders,
    createListSelector('cashMovement'),
    (state: RootState) => selectTable(state, 'device'),
  ],
  (sessions, orders, movements, devices) =>
    sessions.map((session): Drawer => {
      const activity = listCashActivity(orders, movements, event =>
        isInSession(session, event),
      );
      const summary = summarizeCash([session], activity);
      return {
        session,
        deviceName: devices.get(session.deviceId)?.name ?? 'Removed device',
        movements: sortBy(activity.movements, row => row.createdAt).reverse(),
        summary,
        varianceCents:
          session.countedCents === null
            ? null
            : session.countedCents - summary.expectedCents,
      };
    }),
);
