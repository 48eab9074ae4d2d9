import type { ReadonlyStore } from '../utils/store';

export type LayoutDirection = 'ltr' | 'rtl';

export interface Layout {
  /** The direction in which the views are laid out now. */
  store: ReadonlyStore<{ direction: LayoutDirection }>;
  /** iOS and Android apply `direction` at the next launch, so `store` does not change before it. */
  requestDirection(direction: LayoutDirection): void;
}
