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
import {selectDayStart, selectDevice} from '../session/selectors';

export interface Drawer {
  session: DrawerSession;
  deviceName: string;
  /** Newest first. */
  movements: CashMovement[];
  summary: CashSummary;
  /** The counted cash less the expected cash, or null while the session is open. */
  varianceCents: number | null;
}

/** Newest first. */
export const selectDrawerSessions = createSelector(
  [createListSelector('drawerSession')],
  sessions => sortBy(sessions, session => session.openedAt).reverse(),
);

/** This device's open session, or else the one that it closed last. */
export function selectOwnSession(state: RootState): DrawerSession | undefined {
  const deviceId = selectDevice(state).id;
  return selectDrawerSessions(state).find(
    session => session.deviceId === deviceId,
  );
}

/** The open and recently closed drawers of all devices, newest first. */
export const selectDrawers = createSelector(
  [
    selectDrawerSessions,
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

/** The movements of all devices that belong to no session, newest first. */
export const selectSessionlessMovements = createSelector(
  [selectDrawerSessions, createListSelector('cashMovement')],
  (sessions, movements) =>
    sortBy(
      movements.filter(
        movement => !sessions.some(session => isInSession(session, movement)),
      ),
      movement => movement.createdAt,
    ).reverse(),
);

/** The drawers that are open, or were closed since `businessDate` began. */
export const selectClosingDrawers = createSelector(
  [selectDrawers, selectDayStart],
  (drawers, dayStart) =>
    drawers.filter(
      ({session}) => session.closedAt === null || session.closedAt >= dayStart,
    ),
);
