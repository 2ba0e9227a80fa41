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
  const isRunningRef = useRef(false);

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action();
    } catch (error) {
      showErrorToast(failureTitle, error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {isRunning, runAction};
}
