import {pbkdf2} from '@noble/hashes/pbkdf2.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, hexToBytes, randomBytes} from '@noble/hashes/utils.js';
import {addMilliseconds, getElapsedMs, MINUTE_MS} from './time';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
export const MAX_PIN_ATTEMPTS = 5;
const LOCKOUT_MS = MINUTE_MS;
// Hermes has no JIT; more iterations would make each staff switch noticeably slow.
const ITERATION_COUNT = 1000;
const SALT_BYTE_COUNT = 16;

export function isValidPin(pin: string): boolean {
  return (
    /^\d+$/.test(pin) &&
    pin.length >= MIN_PIN_LENGTH &&
    pin.length <= MAX_PIN_LENGTH
  );
}

function deriveHash(
  pin: string,
  saltHex: string,
  iterationCount: number,
): string {
  const digest = pbkdf2(sha256, pin, hexToBytes(saltHex), {c: iterationCount});
  return ['pbkdf2_sha256', iterationCount, saltHex, bytesToHex(digest)].join(
    '$',
  );
}

export function hashPin(pin: string): string {
  return deriveHash(
    pin,
    bytesToHex(randomBytes(SALT_BYTE_COUNT)),
    ITERATION_COUNT,
  );
}

export function verifyPin(pin: string, pinHash: string): boolean {
  const [, iterationCount, saltHex] = pinHash.split('$');
  return deriveHash(pin, saltHex, Number(iterationCount)) === pinHash;
}

/** One staff member's consecutive wrong PINs on one device. */
export interface PinFailures {
  count: number;
  lockedUntil: string | null;
}

export const NO_PIN_FAILURES: PinFailures = {count: 0, lockedUntil: null};

export function addPinFailure(failures: PinFailures, now: string): PinFailures {
  const count = failures.count + 1;
  return count < MAX_PIN_ATTEMPTS
    ? {count, lockedUntil: null}
    : {count: 0, lockedUntil: addMilliseconds(now, LOCKOUT_MS)};
}

export function getRemainingLockoutMs(
  failures: PinFailures,
  now: string,
): number {
  const remainingMs = getElapsedMs(now, failures.lockedUntil ?? now);
  // A deadline far ahead means that the clock was corrected backward since the lockout.
  return remainingMs > 2 * LOCKOUT_MS ? 0 : Math.max(0, remainingMs);
}
