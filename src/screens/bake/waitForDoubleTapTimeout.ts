const DOUBLE_TAP_TIMEOUT_MS = 600;

/** Keeps an action running, so that a second tap does not reach the control that replaces its own. */
export function waitForDoubleTapTimeout(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, DOUBLE_TAP_TIMEOUT_MS));
}
