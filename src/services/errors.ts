/** The server gave no usable answer. The same request may succeed later. */
export class UnreachableError extends Error {
  name = 'UnreachableError';
}

/** The response did not arrive in time. A smaller request may succeed. */
export class TimeoutError extends UnreachableError {
  name = 'TimeoutError';
}

/** The server refused the request with a 4xx status. `message` is written for the user. */
export class RefusalError extends Error {
  name = 'RefusalError';

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function isRefusal(
  error: unknown,
  ...statuses: number[]
): error is RefusalError {
  return error instanceof RefusalError && statuses.includes(error.status);
}

/** Returns the sentence that tells the user why an action failed. */
export function describeError(error: unknown): string {
  if (error instanceof RefusalError) {
    return error.message;
  }
  if (error instanceof UnreachableError) {
    return 'The server can’t be reached. Check the connection and try again.';
  }
  return 'This device could not save it. Check its free space and try again.';
}
