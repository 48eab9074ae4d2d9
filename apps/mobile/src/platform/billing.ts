import type { Unsubscribe } from '../utils/store';

/** The monthly calls subscription, under the same id in both stores. */
export const PRODUCT_ID = 'app.twonook.calls.monthly';

export interface Product {
  /** The monthly renewal price, formatted by the store in the user's currency. */
  displayPrice: string;
  /** False once this store account has had the free month. */
  isTrialEligible: boolean;
}

/** Identifies a purchase. It grants nothing until the server has verified it with the store. */
export interface PurchaseProof {
  store: 'apple' | 'google';
  /** The App Store's transaction id, or Google Play's purchase token. */
  token: string;
}

/** A `pending` purchase awaits approval or payment, and completes through `subscribeToPurchases`. */
export type PurchaseResult =
  { status: 'purchased'; proof: PurchaseProof } | { status: 'pending' | 'cancelled' };

/** The phone's app store. Every method rejects when the store fails or is unavailable. */
export interface Billing {
  getProduct(): Promise<Product>;
  /** Shows the payment sheet. The store records `accountId` with the purchase. */
  purchase(accountId: string): Promise<PurchaseResult>;
  /** Synchronizes with the store, which can show a sign-in prompt, and returns its subscription. */
  restore(): Promise<PurchaseProof | null>;
  /** The store account's current subscription. Shows no prompt. */
  currentEntitlement(): Promise<PurchaseProof | null>;
  /** Confirms delivery to the store, after the server has accepted `proof`. Idempotent. */
  finishPurchase(proof: PurchaseProof): Promise<void>;
  /** Reports purchases that complete outside `purchase`: approvals, late payments and renewals. */
  subscribeToPurchases(listener: (proof: PurchaseProof) => void): Unsubscribe;
  /** Opens the store's page for changing or cancelling the subscription. */
  openManagement(): Promise<void>;
}
