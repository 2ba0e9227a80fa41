import {getBusinessDate} from '../../domain/time';
import type {ActionContext} from '../../domain/types';
import type {RootState} from '../reduxStore';
import {selectDevice, selectStore} from '../session/selectors';
import {selectCurrentStaff} from '../staff/selectors';

/** `staffId` defaults to the person who has unlocked the app. */
export function buildActionContext(
  state: RootState,
  now: string,
  staffId = selectCurrentStaff(state).id,
): ActionContext {
  return {
    now,
    businessDate: getBusinessDate(now, selectStore(state)),
    staffId,
    deviceId: selectDevice(state).id,
  };
}
