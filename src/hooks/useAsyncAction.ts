import {useRef, useState} from 'react';
import {showErrorToast} from '../components/overlays/toasts';

interface AsyncAction {
  isRunning: boolean;
  /** Does nothing while an earlier action is running, so a double tap acts once. */
  runAction(action: () => Promise<unknown>): Promise<void>;
}

/** Runs a user's action, and reports its failure in a toast titled `failureTitle`. */
export function useAsyncAction(failureTitle: string): AsyncAction {
  const [isRunning, setIsRunning] = useState(false);
  return {isRunning, runAction: useRunAction(failureTitle, setIsRunning)};
}

/** `useAsyncAction` for a caller that shows no busy state, and so need not re-render. */
export function useRunAction(
  failureTitle: string,
  onRunningChange?: (isRunning: boolean) => void,
): AsyncAction['runAction'] {
  const isRunningRef = useRef(false);

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    onRunningChange?.(true);
    try {
      await action();
    } catch (error) {
      showErrorToast(failureTitle, error);
    } finally {
      isRunningRef.current = false;
      onRunningChange?.(false);
    }
  }

  return runAction;
}
