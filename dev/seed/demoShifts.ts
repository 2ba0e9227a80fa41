import {
  createCashMovement,
  createDrawerSession,
} from '../../src/domain/shifts/drawerRecords';
import {createTimeEntry, endTimeEntry} from '../../src/domain/shifts/timeClock';
import {tagRecords} from '../../src/domain/tagRecords';
import {addMilliseconds, MINUTE_MS} from '../../src/domain/time';
import type {
  ActionContext,
  Role,
  TimeEntry,
  TypedRecord,
} from '../../src/domain/types';
import type {RootState} from '../../src/features/reduxStore';
import {selectTimeEntries} from '../../src/features/shifts/timeClockSelectors';
import {buildPastContext} from './pastContext';
import {Random} from './Random';

const DAY_MINUTES = 24 * 60;
const SHIFTS: {
  role: Role;
  startMinutesAgo: number;
  pastDayOffsets: number[];
}[] = [
  {role: 'baker', startMinutesAgo: 320, pastDayOffsets: [1, 2, 3, 4, 7, 8, 9]},
  {role: 'manager', startMinutesAgo: 230, pastDayOffsets: [1, 2, 4, 5, 7, 8]},
  {role: 'cashier', startMinutesAgo: 205, pastDayOffsets: [1, 3, 5, 6, 7, 8]},
];

/** Starts today's shifts and ends earlier ones. A store without entries also gets a history. */
function buildTimeEntries(
  state: RootState,
  context: ActionContext,
): TimeEntry[] {
  const random = new Random('shifts');
  const startShift = (role: Role, minutesAgo: number) =>
    createTimeEntry(buildPastContext(state, context, minutesAgo, role));
  const savedEntries = selectTimeEntries(state);
  const earlierEntries =
    savedEntries.length > 0
      ? savedEntries.filter(
          entry =>
            entry.clockOutAt === null &&
            entry.businessDate < context.businessDate,
        )
      : SHIFTS.flatMap(({role, startMinutesAgo, pastDayOffsets}) =>
          pastDayOffsets.map(dayOffset =>
            startShift(
              role,
              dayOffset * DAY_MINUTES +
                startMinutesAgo +
                random.pickInteger(0, 12),
            ),
          ),
        );
  return [
    ...earlierEntries.map(entry =>
      endTimeEntry(
        entry,
        addMilliseconds(
          entry.clockInAt,
          random.pickInteger(420, 510) * MINUTE_MS,
        ),
      ),
    ),
    ...SHIFTS.map(shift => startShift(shift.role, shift.startMinutesAgo)),
  ];
}

/** Builds the people on the clock, and the open drawer that holds the demo orders' cash. */
export function buildDemoShifts(
  state: RootState,
  context: ActionContext,
): TypedRecord[] {
  const session = createDrawerSession(
    20_000,
    buildPastContext(state, context, 200, 'cashier'),
  );
  const paidOut = createCashMovement(
    {
      kind: 'paid_out',
      amountCents: 1850,
      reason: 'Milk from the corner store',
      approvedById: context.staffId,
    },
    buildPastContext(state, context, 75, 'cashier'),
  );
  return [
    {type: 'drawerSession', record: session},
    {type: 'cashMovement', record: paidOut},
    ...tagRecords('timeEntry', buildTimeEntries(state, context)),
  ];
}
