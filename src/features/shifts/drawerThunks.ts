import {
  closeDrawerSession,
  createCashMovement,
  createDrawerSession,
  type MovementDraft,
} from '../../domain/shifts/drawerRecords';
import {saveRecords, updateRecord} from '../records/thunks';
import type {AppThunk} from '../reduxStore';
import {selectOwnSession} from './drawerSelectors';

/** Saves nothing if this device's drawer is already open. */
export function openDrawer(floatCents: number): AppThunk {
  return saveRecords((state, context) => {
    const previous = selectOwnSession(state);
    return previous?.state === 'open'
      ? []
      : [
          {
            type: 'drawerSession',
            record: createDrawerSession(floatCents, context, previous),
          },
        ];
  });
}

export function recordCashMovement(draft: MovementDraft): AppThunk {
  return saveRecords(
    (_state, context) => [
      {type: 'cashMovement', record: createCashMovement(draft, context)},
    ],
    {approvedById: draft.approvedById},
  );
}

export function closeDrawer(sessionId: string, countedCents: number): AppThunk {
  return updateRecord('drawerSession', sessionId, (session, context) =>
    closeDrawerSession(session, countedCents, context),
  );
}
