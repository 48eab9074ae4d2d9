import axios, { type AxiosInstance } from 'axios';
import { createStore } from 'zustand/vanilla';
import type { Platform } from '../../src/platform';
import type { Billing, Product, PurchaseProof, PurchaseResult } from '../../src/platform/billing';
import type { KeyValueStorage } from '../../src/platform/storage';
import { EventChannel } from '../../src/utils/event-channel';
import type { Unsubscribe } from '../../src/utils/store';

/** The first four are results of a purchase. The last two apply to every request to the store. */
export const STORE_BEHAVIORS = [
  'purchased',
  'cancelled',
  'pending',
  'failed',
  'unavailable',
  'unresponsive',
] as const;

export type StoreBehavior = (typeof STORE_BEHAVIORS)[number];

const TOKEN_KEY = 'fakePurchaseToken';

const EURO_PRICE = { amount: 2.99, currency: 'EUR' };
const PRICES_BY_REGION: Record<string, typeof EURO_PRICE> = {
  BR: { amount: 14.9, currency: 'BRL' },
  GB: { amount: 2.49, currency: 'GBP' },
  IN: { amount: 199, currency: 'INR' },
  JP: { amount: 450, currency: 'JPY' },
  US: { amount: 2.99, currency: 'USD' },
};

function formatPrice(languageTag = 'en-US'): string {
  const { amount, currency } = PRICES_BY_REGION[languageTag.slice(-2)] ?? EURO_PRICE;
  return new Intl.NumberFormat(languageTag, { style: 'currency', currency }).format(amount);
}

interface FakeBillingOptions extends Pick<Platform, 'deviceLocale'> {
  getApiUrl: () => string;
  /** Holds the store account's purchase. */
  storage: KeyValueStorage;
}

/** Buys from the development server's store, with which that server then verifies the purchase. */
export class FakeBilling implements Billing {
  readonly store = createStore<{ behavior: StoreBehavior }>(() => ({ behavior: 'purchased' }));
  readonly finishedTokens = new Set<string>();
  openManagementCount = 0;

  private readonly purchaseCompleted = new EventChannel<PurchaseProof>();
  private pendingAccountId: string | null = null;

  constructor(private readonly options: FakeBillingOptions) {}

  private get http(): AxiosInstance {
    return axios.create({ baseURL: `${this.options.getApiUrl()}/dev/store` });
  }

  /** A change to `purchased` also approves a pending purchase. */
  async setBehavior(behavior: StoreBehavior): Promise<void> {
    this.store.setState({ behavior });
    const accountId = this.pendingAccountId;
    if (behavior !== 'purchased' || accountId === null) return;
    this.pendingAccountId = null;
    this.purchaseCompleted.emit(await this.createPurchase(accountId));
  }

  async cancelSubscription(): Promise<void> {
    const token = await this.readToken();
    if (token === null) throw new Error('The store account has no subscription');
    await this.http.delete(`/purchases/${token}`);
  }

  async getProduct(): Promise<Product> {
    await this.connectToStore();
    return {
      displayPrice: formatPrice(this.options.deviceLocale.getState().languageTags[0]),
      isTrialEligible: (await this.readToken()) === null,
    };
  }

  async purchase(accountId: string): Promise<PurchaseResult> {
    const behavior = await this.connectToStore();
    if (behavior === 'failed') throw new Error('The payment was declined');
    if (behavior === 'pending') this.pendingAccountId = accountId;
    if (behavior === 'pending' || behavior === 'cancelled') return { status: behavior };
    return { status: 'purchased', proof: await this.createPurchase(accountId) };
  }

  restore(): Promise<PurchaseProof | null> {
    return this.currentEntitlement();
  }

  async currentEntitlement(): Promise<PurchaseProof | null> {
    await this.connectToStore();
    const token = await this.readToken();
    if (token === null) return null;
    const { data } = await this.http.get<{ isActive?: boolean }>(`/purchases/${token}`, {
      // The store forgets its purchases when the development database is dropped.
      validateStatus: (status) => status < 500,
    });
    return data.isActive ? { store: 'google', token } : null;
  }

  finishPurchase({ token }: PurchaseProof): Promise<void> {
    this.finishedTokens.add(token);
    return Promise.resolve();
  }

  subscribeToPurchases(listener: (proof: PurchaseProof) => void): Unsubscribe {
    return this.purchaseCompleted.subscribe(listener);
  }

  openManagement(): Promise<void> {
    this.openManagementCount++;
    return Promise.resolve();
  }

  private async connectToStore(): Promise<StoreBehavior> {
    while (this.store.getState().behavior === 'unresponsive') await this.waitForBehaviorChange();
    const { behavior } = this.store.getState();
    if (behavior === 'unavailable') throw new Error('The store is unavailable');
    return behavior;
  }

  private waitForBehaviorChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = this.store.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  private async createPurchase(accountId: string): Promise<PurchaseProof> {
    const isTrial = (await this.readToken()) === null;
    const { data } = await this.http.post<{ token: string }>('/purchases', { accountId, isTrial });
    await this.options.storage.setItem(TOKEN_KEY, data.token);
    return { store: 'google', token: data.token };
  }

  private readToken(): Promise<string | null> {
    return this.options.storage.getItem(TOKEN_KEY);
  }
}
