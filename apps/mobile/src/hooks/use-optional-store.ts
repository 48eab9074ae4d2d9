import { useSyncExternalStore } from 'react';
import type { ReadonlyStore, Unsubscribe } from '../utils/store';

function skipSubscription(): Unsubscribe {
  return () => undefined;
}

/** Like zustand's `useStore`, but returns null while `store` does not exist. */
export function useOptionalStore<State, Value>(
  store: ReadonlyStore<State> | undefined,
  select: (state: State) => Value,
): Value | null {
  return useSyncExternalStore(store?.subscribe ?? skipSubscription, () =>
    store ? select(store.getState()) : null,
  );
}
