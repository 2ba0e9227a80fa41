import {saveRecords} from '../records/thunks';
import type {AppThunk} from '../reduxStore';
import {getSoldOutFlagId, type Sellable} from './selectors';

/** Marks `sellable` sold out for the current business date, or puts it back on sale. */
export function setSoldOut(sellable: Sellable, isSoldOut: boolean): AppThunk {
  return saveRecords((_state, {businessDate}) => [
    {
      type: 'soldOutFlag',
      record: {
        id: getSoldOutFlagId(sellable),
        soldOutDate: isSoldOut ? businessDate : null,
      },
    },
  ]);
}
