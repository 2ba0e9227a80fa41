import type {AppThunk} from '../reduxStore';

/** Resolves when the cycle ends, whether or not it succeeded. */
export function requestSync(): AppThunk {
  return async (_dispatch, _getState, {connection}) => {
    await connection?.engine.requestSync();
  };
}

export function retryRejectedChange(
  changeId: string,
  approvedById: string,
): AppThunk {
  return async (dispatch, _getState, runtime) => {
    await runtime.getConnection().database.retryChange(changeId, approvedById);
    dispatch(requestSync());
  };
}

export function dismissRejectedChange(changeId: string): AppThunk {
  return (_dispatch, _getState, runtime) =>
    runtime.getConnection().database.dismissChange(changeId);
}
