import {
  addMilliseconds,
  getBusinessDate,
  MINUTE_MS,
} from '../../src/domain/time';
import type {ActionContext, Role} from '../../src/domain/types';
import type {RootState} from '../../src/features/reduxStore';
import {selectStore} from '../../src/features/session/selectors';
import {selectActiveStaff} from '../../src/features/staff/selectors';

/** Returns `context` as it was `minutesAgo`, with the staff member of `role` acting. */
export function buildPastContext(
  state: RootState,
  context: ActionContext,
  minutesAgo: number,
  role: Role,
): ActionContext {
  const now = addMilliseconds(context.now, -Math.round(minutesAgo * MINUTE_MS));
  return {
    ...context,
    now,
    businessDate: getBusinessDate(now, selectStore(state)),
    staffId:
      selectActiveStaff(state).find(member => member.role === role)?.id ??
      context.staffId,
  };
}
