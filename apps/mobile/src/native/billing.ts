import { Linking, Platform } from 'react-native';
import { type Billing, PRODUCT_ID, type PurchaseProof } from '../platform/billing';
import { BufferedEventChannel } from './buffered-event-channel';
import type { Spec as BillingModule } from './specs/NativeBilling';

const MANAGEMENT_URLS: Record<PurchaseProof['store'], string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: `https://play.google.com/store/account/subscriptions?sku=${PRODUCT_ID}&package=app.twonook`,
};

export function createBilling(billingModule: BillingModule): Billing {
  const store = Platform.OS === 'ios' ? 'apple' : 'google';

  // StoreKit reports each unfinished transaction only once, shortly after launch.
  const purchases = new BufferedEventChannel<PurchaseProof>();
  billingModule.onPurchase((token) => purchases.emit({ store, token }));
  billingModule.startEvents();

  async function getActiveProof(): Promise<PurchaseProof | null> {
    const token = await billingModule.getActiveToken(PRODUCT_ID);
    return token ? { store, token } : null;
  }

  return {
    getProduct: () => billingModule.getProduct(PRODUCT_ID),

    async purchase(accountId) {
      const { status, token } = await billingModule.purchaseProduct(PRODUCT_ID, accountId);
      if (status !== 'purchased') return { status };
      if (!token) throw new Error('purchaseProduct returned status purchased without a token');
      return { status, proof: { store, token } };
    },

    async restore() {
      await billingModule.syncPurchases();
      return getActiveProof();
    },

    currentEntitlement: getActiveProof,
    finishPurchase: (proof) => billingModule.finishPurchase(proof.token),
    subscribeToPurchases: (listener) => purchases.subscribe(listener),
    openManagement: () => Linking.openURL(MANAGEMENT_URLS[store]),
  };
}
