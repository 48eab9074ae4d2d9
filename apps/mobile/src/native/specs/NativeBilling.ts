import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface StoreProduct {
  /** The renewal price, formatted by the store. */
  displayPrice: string;
  isTrialEligible: boolean;
}

export interface StorePurchaseResult {
  status: 'purchased' | 'pending' | 'cancelled';
  /** Present when `status` is `purchased`. */
  token?: string;
}

/** A token is a StoreKit transaction id or a Play purchase token. */
export interface Spec extends TurboModule {
  getProduct(productId: string): Promise<StoreProduct>;
  purchaseProduct(productId: string, accountId: string): Promise<StorePurchaseResult>;
  /** Can ask the user to sign in to the store. */
  syncPurchases(): Promise<void>;
  getActiveToken(productId: string): Promise<string | null | undefined>;
  finishPurchase(token: string): Promise<void>;
  /** Call after subscribing to `onPurchase`. */
  startEvents(): void;
  /** The token of a purchase that completed outside `purchaseProduct`. */
  readonly onPurchase: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TwonookBilling');
