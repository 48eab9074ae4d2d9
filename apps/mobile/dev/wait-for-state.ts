import type { ReadonlyStore } from '../src/utils/store';
import { SECOND_MS } from '../src/utils/time';

const TIMEOUT_MS = 60 * SECOND_MS;

/** Resolves to the first truthy value that `select` returns, now or after a change of `store`. */
export function waitForState<State, Value>(
  store: ReadonlyStore<State>,
  select: (state: State) => Value | false | null | undefined,
): Promise<Value> {
  // Created here, so that its stack names the caller.
  const timeoutError = new Error(`No state satisfied ${select.toString()} within ${TIMEOUT_MS} ms`);
  return new Promise((resolve, reject) => {
    const unsubscribe = store.subscribe(checkState);
    const timeout = setTimeout(() => {
      unsubscribe();
      reject(timeoutError);
    }, TIMEOUT_MS);

    function checkState(): void {
      const value = select(store.getState());
      if (!value) return;
      unsubscribe();
      clearTimeout(timeout);
      resolve(value);
    }
    checkState();
  });
}
