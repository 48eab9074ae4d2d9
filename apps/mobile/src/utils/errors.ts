/** Thrown by work that outlives its service, for example after a sign-out. Never a fault. */
export class StoppedError extends Error {
  override readonly name = 'StoppedError';
}

/** Logs the error's type and code only: its message can contain user content or a token. */
export function logError(operation: string, error: unknown): void {
  if (error instanceof StoppedError) return;
  const name = error instanceof Error ? error.name : typeof error;
  const code = error instanceof Error && 'code' in error ? ` (${String(error.code)})` : '';
  console.warn(`${operation} failed: ${name}${code}`);
}

/** Logs the rejection of a promise that no caller awaits. */
export function logRejection(operation: string, promise: Promise<unknown>): void {
  promise.catch((error: unknown) => {
    logError(operation, error);
  });
}
