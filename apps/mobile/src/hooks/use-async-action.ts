import { useRef, useState } from 'react';
import { logError } from '../utils/errors';
import { useErrorFormatter } from './use-error-formatter';

export interface AsyncAction<Args extends unknown[]> {
  /** Does nothing while a previous run is pending. */
  run: (...args: Args) => void;
  isPending: boolean;
  /** The translated reason why the last run failed. */
  errorText: string | null;
  clearError: () => void;
}

/** Tracks the pending and failed states of something that the user starts. `operation` is for logs. */
export function useAsyncAction<Args extends unknown[]>(
  operation: string,
  action: (...args: Args) => Promise<unknown>,
  onError?: (errorText: string, error: unknown) => void,
): AsyncAction<Args> {
  const formatError = useErrorFormatter();
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorText, setErrorText] = useState<string | null>(null);

  async function runAction(args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    setErrorText(null);
    try {
      await action(...args);
    } catch (error) {
      logError(operation, error);
      const text = formatError(error);
      setErrorText(text);
      onError?.(text, error);
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return {
    run: (...args) => void runAction(args),
    isPending,
    errorText,
    clearError: () => {
      setErrorText(null);
    },
  };
}
