import {sortBy} from '../../domain/collections';
import {createSelector} from '../createSelector';
import {createListSelector} from '../records/selectors';

/** The undeleted entries on this device, in clock-in order. */
export const selectTimeEntries = createSelector(
  [createListSelector('timeEntry')],
  entries =>
    sortBy(
      entries.filter(entry => entry.deletedAt === null),
      entry => entry.clockInAt,
    ),
);
