import {
  buildCorrectionSchema,
  type CorrectionValues,
  parseTimeOfDay,
} from './correctionForm';

function parseCorrection(values: Partial<CorrectionValues>) {
  return buildCorrectionSchema({
    timeZone: 'America/New_York',
    isClockOutRequired: true,
    getNow: () => '2026-01-16T14:00:00.000Z',
  }).safeParse({
    staffId: 'staff-1',
    date: '2026-01-15',
    clockIn: '6:00 AM',
    clockOut: '2:00 PM',
    reason: 'Forgot',
    ...values,
  });
}

test.each([
  ['6:30 AM', '06:30'],
  ['630a', '06:30'],
  [' 2 p.m. ', '14:00'],
  ['12:05 am', '00:05'],
  ['12 PM', '12:00'],
  ['14.30', '14:30'],
  ['0630', '06:30'],
  ['2:30', null],
  ['13:00 PM', null],
  ['24:00', null],
  ['6:75 AM', null],
  ['', null],
])('parses "%s" as %s', (text, expected) => {
  expect(parseTimeOfDay(text)).toBe(expected);
});

test('an overnight shift ends on the next date, across a daylight saving change', () => {
  expect(
    parseCorrection({date: '2025-11-01', clockIn: '10 PM', clockOut: '6 AM'})
      .data,
  ).toMatchObject({
    clockInAt: '2025-11-02T02:00:00.000Z',
    clockOutAt: '2025-11-02T11:00:00.000Z',
  });
});

test.each([
  [{clockOut: '2:00 AM'}, 'clockOut', 'The clock-out is before the clock-in.'],
  [{clockOut: ''}, 'clockOut', 'Enter when the shift ended.'],
  [{date: '2026-01-16'}, 'clockOut', 'That time is in the future.'],
  [
    {date: '2026-01-16', clockIn: '10 AM'},
    'clockIn',
    'That time is in the future.',
  ],
  [{reason: '  '}, 'reason', 'Give a reason for the correction.'],
])('rejects %j at %s', (values, field, message) => {
  expect(parseCorrection(values).error?.issues[0]).toMatchObject({
    path: [field],
    message,
  });
});
