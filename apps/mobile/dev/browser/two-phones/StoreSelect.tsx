import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { type FakeBilling, STORE_BEHAVIORS } from '../../stand-ins/fake-billing';
import './store-select.css';

/** Chooses how the phone's store answers the next purchase. */
export function StoreSelect({ billing }: { billing: FakeBilling }): ReactElement {
  const { behavior } = useStore(billing.store);
  return (
    <select
      className="store-select"
      aria-label="Result of the next purchase"
      title="Result of the next purchase"
      value={behavior}
      onChange={({ target }) =>
        void billing.setBehavior(STORE_BEHAVIORS[target.selectedIndex] ?? behavior)
      }
    >
      {STORE_BEHAVIORS.map((value) => (
        <option key={value} value={value}>
          {value === 'purchased' ? 'Store OK' : value}
        </option>
      ))}
    </select>
  );
}
