import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../hooks';
import type { Product } from '../../platform/billing';
import { logError } from '../../utils/errors';

export type Offer =
  { status: 'loading' | 'offline' | 'unavailable' } | { status: 'ready'; product: Product };

/** Loads the product from the store as soon as the phone is online. */
export function useOffer(): { offer: Offer; reloadOffer: () => void } {
  const { billing, network } = useServices().platform;
  const isConnected = useStore(network, (state) => state.isConnected);
  const [offer, setOffer] = useState<Offer>({ status: 'loading' });
  const shouldLoad = isConnected && offer.status === 'loading';

  useEffect(() => {
    if (!shouldLoad) return undefined;
    let isCurrent = true;
    billing.getProduct().then(
      (product) => {
        if (isCurrent) setOffer({ status: 'ready', product });
      },
      (error: unknown) => {
        logError('getProduct', error);
        if (isCurrent) setOffer({ status: 'unavailable' });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [billing, shouldLoad]);

  return {
    offer: isConnected ? offer : { status: 'offline' },
    reloadOffer: () => setOffer({ status: 'loading' }),
  };
}
