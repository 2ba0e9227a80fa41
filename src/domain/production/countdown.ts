import {getElapsedMs, SECOND_MS} from '../time';

const MAX_DISPLAYED_MINUTES = 99;

/** Returns whole seconds until `endsAt`: 0 once it is reached, then negative. */
export function getRemainingSeconds(endsAt: string, now: string): number {
  return Math.ceil(getElapsedMs(now, endsAt) / SECOND_MS);
}

/** Formats as "6:05", as "+0:20" past the deadline, and in whole hours from 100 minutes. */
export function formatCountdown(remainingSeconds: number): string {
  const sign = remainingSeconds < 0 ? '+' : '';
  const seconds = Math.abs(remainingSeconds);
  const minutes = Math.floor(seconds / 60);
  return minutes > MAX_DISPLAYED_MINUTES
    ? `${sign}${Math.floor(minutes / 60)} h`
    : `${sign}${minutes}:${String(seconds % 60).padStart(2, '0')}`;
}
