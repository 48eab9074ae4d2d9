import { createStore } from 'zustand/vanilla';
import type { Layout, LayoutDirection } from '../../src/platform/layout';

/** Changes direction at once, where a phone needs a restart. */
export function createImmediateLayout(): Layout {
  const store = createStore<{ direction: LayoutDirection }>(() => ({ direction: 'ltr' }));
  return {
    store,
    requestDirection(direction): void {
      store.setState({ direction });
    },
  };
}
