import {formatCount, joinDetails} from '../text';
import {
  convertToLocalTime,
  formatMinutes,
  formatTime,
  getElapsedMinutes,
} from '../time';
import type {DoughBatch, DoughState} from '../types';
import {getStateStart} from './dough';
import {formatRetardHours} from './recipe';

export const DOUGH_STATE_LABELS: Record<DoughState, string> = {
  mixed: 'Mixed',
  bulk_proof: 'Bulk proof',
  shaped: 'Shaped',
  retarding: 'Retarding',
  ready: 'Ready',
  used: 'Used',
  discarded: 'Discarded',
};

/** Never switches to days, because retard windows are given in hours. */
function formatWholeHours(minutes: number): string {
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h`;
}

function formatTimeAgo(timestamp: string, now: string): string {
  const minutes = getElapsedMinutes(timestamp, now);
  return minutes === 0 ? 'just now' : `${formatWholeHours(minutes)} ago`;
}

export function describeDoughAge(dough: DoughBatch, now: string): string {
  return `mixed ${formatTimeAgo(dough.mixedAt, now)}`;
}

export function describePieces(
  {state, expectedPieces}: DoughBatch,
  remainingPieces: number,
): string {
  const pieces = formatCount(expectedPieces, 'piece');
  return state === 'ready' || remainingPieces < expectedPieces
    ? `${remainingPieces} of ${pieces} left`
    : pieces;
}

export function describeCurrentStep(dough: DoughBatch, now: string): string {
  const stateStart = getStateStart(dough);
  const minutes = getElapsedMinutes(stateStart, now);
  switch (dough.state) {
    case 'bulk_proof':
      return `Proofing for ${formatMinutes(minutes)}`;
    case 'retarding':
      return joinDetails(
        `${formatWholeHours(minutes)} in the cooler`,
        `best ${formatRetardHours(dough.recipeSnapshot)}`,
      );
    default:
      return `${DOUGH_STATE_LABELS[dough.state]} ${formatTimeAgo(stateStart, now)}`;
  }
}

/** Formats the time by which an overdue batch exceeds `maxRetardH`. */
export function formatOverdueTime(dough: DoughBatch, now: string): string {
  const retardMinutes = getElapsedMinutes(getStateStart(dough), now);
  return formatWholeHours(
    Math.max(1, retardMinutes - dough.recipeSnapshot.maxRetardH * 60),
  );
}

/** Adds the weekday if `readyAt` is 24 hours or more after `now`. */
export function formatReadyTime(
  readyAt: string,
  now: string,
  timeZone: string,
): string {
  const time = formatTime(readyAt, timeZone);
  return getElapsedMinutes(now, readyAt) < 24 * 60
    ? time
    : `${convertToLocalTime(readyAt, timeZone).format('ddd')} ${time}`;
}
