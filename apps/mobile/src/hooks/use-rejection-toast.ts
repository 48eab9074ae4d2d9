import { showErrorToast } from '../components/Toasts';
import { logError } from '../utils/errors';
import { useErrorFormatter } from './use-error-formatter';

/** Returns a function that logs the rejection of `promise` and explains it in a toast. */
export function useRejectionToast(): (operation: string, promise: Promise<unknown>) => void {
  const formatError = useErrorFormatter();
  return (operation, promise) => {
    promise.catch((error: unknown) => {
      logError(operation, error);
      showErrorToast(formatError(error));
    });
  };
}
