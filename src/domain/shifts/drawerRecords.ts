import {z} from 'zod';
import {createId} from '../ids';
import {getTimestampAfter} from '../time';
import type {ActionContext, CashMovement, DrawerSession} from '../types';
import {buildRequiredTextSchema} from '../validation';

export const MAX_CASH_CENTS = 99_999_999;

export const MOVEMENT_LABELS: Record<CashMovement['kind'], string> = {
  paid_in: 'Paid in',
  paid_out: 'Paid out',
  no_sale: 'No sale',
};

export const movementSchema = z.object({
  amountCents: z.number().min(1, 'Enter the amount.'),
  reason: buildRequiredTextSchema(200, 'Say what the cash is for.'),
});

export type MovementDraft = Pick<
  CashMovement,
  'kind' | 'amountCents' | 'reason' | 'approvedById'
>;

/** The session starts after `previous` ended, so no payment belongs to both. */
export function createDrawerSession(
  floatCents: number,
  context: ActionContext,
  previous?: DrawerSession,
): DrawerSession {
  return {
    id: createId(),
    deviceId: context.deviceId,
    state: 'open',
    businessDate: context.businessDate,
    floatCents,
    openedAt: getTimestampAfter(previous?.closedAt ?? undefined, context.now),
    openedById: context.staffId,
    countedCents: null,
    closedAt: null,
    closedById: null,
  };
}

/** Returns `session` itself if it is closed: a blind count cannot be repeated. */
export function closeDrawerSession(
  session: DrawerSession,
  countedCents: number,
  {now, staffId}: ActionContext,
): DrawerSession {
  return session.state === 'closed'
    ? session
    : {
        ...session,
        state: 'closed',
        countedCents,
        closedAt: getTimestampAfter(session.openedAt, now),
        closedById: staffId,
      };
}

export function createCashMovement(
  draft: MovementDraft,
  {now, businessDate, staffId, deviceId}: ActionContext,
): CashMovement {
  return {
    ...draft,
    id: createId(),
    deviceId,
    businessDate,
    staffId,
    createdAt: now,
  };
}
