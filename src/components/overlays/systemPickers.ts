import {useSyncExternalStore} from 'react';

// A picker can report its result while it is still sliding out.
const DISMISSAL_DURATION_MS = 1000;

const listeners = new Set<() => void>();
let openCount = 0;

function changeOpenCount(difference: number): void {
  openCount += difference;
  listeners.forEach(notify => notify());
}

function subscribeToOpenCount(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Wrap each call that opens the camera or a system picker from a sheet. ModalLayer gives the reason. */
export function trackSystemPicker<Result>(
  result: Promise<Result>,
): Promise<Result> {
  changeOpenCount(1);
  return result.finally(() =>
    setTimeout(() => changeOpenCount(-1), DISMISSAL_DURATION_MS),
  );
}

export function useIsSystemPickerOpen(): boolean {
  return useSyncExternalStore(subscribeToOpenCount, () => openCount > 0);
}
