import {formatTimeZone, formatTimeZoneRegion, listTimeZones} from './timeZones';

test.each(['US/Eastern', 'EST5EDT', 'Etc/GMT+5', 'Asia/Calcutta'])(
  'omits the legacy name %s',
  timeZone => {
    expect(listTimeZones('America/New_York')).not.toContain(timeZone);
  },
);

test('keeps a legacy name that is the current value', () => {
  expect(listTimeZones('Asia/Calcutta')).toContain('Asia/Calcutta');
});

test.each([
  ['America/New_York', 'New York (Eastern Time)', 'America'],
  ['America/North_Dakota/New_Salem', 'New Salem', 'America · North Dakota'],
  ['UTC', 'UTC', ''],
])('formats %s as %j in %j', (timeZone, expectedName, expectedRegion) => {
  expect(formatTimeZone(timeZone)).toBe(expectedName);
  expect(formatTimeZoneRegion(timeZone)).toBe(expectedRegion);
});
