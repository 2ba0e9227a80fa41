import {
  addPinFailure,
  getRemainingLockoutMs,
  hashPin,
  isValidPin,
  verifyPin,
} from './pin';

const NOW = '2026-01-16T14:00:00.000Z';
const LOCKOUT = {count: 0, lockedUntil: '2026-01-16T14:01:00.000Z'};

test.each(['0000', '12345', '123456'])('accepts the PIN %j', pin => {
  expect(isValidPin(pin)).toBe(true);
});

test.each(['', '123', '1234567', '12a4', '12.4', ' 1234'])(
  'refuses the PIN %j',
  pin => {
    expect(isValidPin(pin)).toBe(false);
  },
);

test('a hash verifies only its own PIN', () => {
  const pinHash = hashPin('1234');

  expect(verifyPin('1234', pinHash)).toBe(true);
  expect(verifyPin('01234', pinHash)).toBe(false);
});

test('verifies a hash from another PBKDF2 implementation', () => {
  expect(
    verifyPin(
      '1234',
      'pbkdf2_sha256$10$00ff$18792114a9a6623d1ccc18cf9ec9fee18fef083f8c0244f24adbd51d05fb8856',
    ),
  ).toBe(true);
});

test('salts each hash', () => {
  expect(hashPin('1234')).not.toBe(hashPin('1234'));
});

test('the fourth failure does not lock', () => {
  expect(addPinFailure({count: 3, lockedUntil: null}, NOW)).toEqual({
    count: 4,
    lockedUntil: null,
  });
});

test('the fifth failure locks for one minute', () => {
  expect(addPinFailure({count: 4, lockedUntil: null}, NOW)).toEqual(LOCKOUT);
});

test.each([
  [NOW, 60_000],
  ['2026-01-16T14:00:59.000Z', 1000],
  ['2026-01-16T14:02:00.000Z', 0],
])('at %s the lockout has %i ms left', (now, expectedMs) => {
  expect(getRemainingLockoutMs(LOCKOUT, now)).toBe(expectedMs);
});

test('a clock corrected backward does not extend the lockout', () => {
  expect(getRemainingLockoutMs(LOCKOUT, '2026-01-15T14:00:00.000Z')).toBe(0);
});
