import { createStore, type StoreApi } from 'zustand/vanilla';

export type Unsubscribe = () => void;

export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;

export interface Stoppable {
  stop(): void;
}

export function stopAll(services: readonly Stoppable[]): void {
  for (const service of services) service.stop();
}

/** Calls `listener` with the selected value now, and again whenever that value changes. */
export function observeStore<State, Value>(
  store: ReadonlyStore<State>,
  select: (state: State) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let value = select(store.getState());
  const unsubscribe = store.subscribe(() => {
    const nextValue = select(store.getState());
    if (Object.is(nextValue, value)) return;
    value = nextValue;
    listener(value);
  });
  listener(value);
  return unsubscribe;
}

/**
 * Holds services that live exactly as long as the selected value: `start` runs for each non-null
 * value, and its result is stopped when the value changes.
 */
export function createScope<State, Value, Services extends Stoppable>(
  store: ReadonlyStore<State>,
  select: (state: State) => Value | null,
  start: (value: Value) => Services,
): ReadonlyStore<Services | null> & Stoppable {
  const scope = createStore<Services | null>(() => null);
  function replaceServices(value: Value | null): void {
    scope.getState()?.stop();
    scope.setState(value === null ? null : start(value), true);
  }
  const unsubscribe = observeStore(store, select, replaceServices);
  return {
    ...scope,
    stop(): void {
      unsubscribe();
      replaceServices(null);
    },
  };
}
