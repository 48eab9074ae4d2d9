import { createStore } from 'zustand/vanilla';
import type { SignedInAccount } from '../account/account-service';
import { hasErrorCode } from '../api/api-error';
import type { SocketClient } from '../api/socket-client';
import type { Schemas } from '../api/types';
import type { Platform } from '../platform';
import type { Billing, PurchaseProof } from '../platform/billing';
import { logError, logRejection } from '../utils/errors';
import { Mutex } from '../utils/mutex';
import { RetryingTask } from '../utils/retrying-task';
import type { Unsubscribe } from '../utils/store';

export type Entitlement = Schemas['Entitlement'];

export interface SubscriptionState {
  /** Null until the server has been reached. */
  entitlement: Entitlement | null;
  /** Also true while `entitlement` is unknown, since the server checks every call. */
  canPlaceCalls: boolean;
}

type VerificationOutcome = 'unlocked' | 'pending' | 'otherAccount' | 'noSubscription';

/** `unverified`: the store has the purchase, and its verification is retried until it succeeds. */
export type PurchaseOutcome =
  VerificationOutcome | 'unverified' | 'cancelled' | 'failed' | 'storeUnavailable';

export function isEntitled(entitlement: Entitlement | null): boolean {
  return entitlement?.status === 'trial' || entitlement?.status === 'active';
}

/** Takes purchases from the phone's store to the server, whose answer alone unlocks calls. */
export class SubscriptionService {
  readonly store = createStore<SubscriptionState>(() => ({
    entitlement: null,
    canPlaceCalls: true,
  }));

  private readonly billing: Billing;
  private readonly task: RetryingTask;
  private readonly requestMutex = new Mutex();
  private readonly unsubscribers: Unsubscribe[];
  private readonly queuedProofs = new Map<string, PurchaseProof>();
  private hasFinishedPurchase = false;
  private hasOpenedManagement = false;

  constructor(
    private readonly account: SignedInAccount,
    socket: SocketClient,
    platform: Pick<Platform, 'billing' | 'clock'>,
  ) {
    this.billing = platform.billing;
    this.task = new RetryingTask('refreshSubscription', platform.clock, () => this.syncPurchases());
    this.unsubscribers = [
      socket.connected.subscribe(() => void this.refresh()),
      this.billing.subscribeToPurchases((proof) => this.queueProof(proof)),
    ];
  }

  /** Resolves when the attempt has succeeded or failed. A failed one is retried. */
  refresh(): Promise<void> {
    return this.task.runNow();
  }

  async purchase(): Promise<PurchaseOutcome> {
    try {
      // A store refuses to sell a subscription that its user already has.
      const ownedOutcome = await this.redeemProof(await this.billing.currentEntitlement());
      if (ownedOutcome !== 'noSubscription') return ownedOutcome;

      const result = await this.billing.purchase(this.account.accountId);
      if (result.status !== 'purchased') return result.status;
      const outcome = await this.redeemProof(result.proof);
      return outcome === 'noSubscription' ? 'failed' : outcome;
    } catch (error) {
      logError('purchase', error);
      return 'failed';
    }
  }

  async restore(): Promise<PurchaseOutcome> {
    try {
      return await this.redeemProof(await this.billing.restore());
    } catch (error) {
      logError('restorePurchase', error);
      return 'storeUnavailable';
    }
  }

  async openManagement(): Promise<void> {
    this.hasOpenedManagement = true;
    await this.billing.openManagement();
    await this.refresh();
  }

  stop(): void {
    this.unsubscribers.forEach((unsubscribe) => unsubscribe());
    this.task.stop();
  }

  private async redeemProof(proof: PurchaseProof | null): Promise<PurchaseOutcome> {
    if (!proof) return 'noSubscription';
    try {
      return await this.verifyProof(proof);
    } catch (error) {
      logError('verifyPurchase', error);
      this.queueProof(proof);
      return 'unverified';
    }
  }

  private queueProof(proof: PurchaseProof): void {
    this.queuedProofs.set(proof.token, proof);
    void this.refresh();
  }

  private async syncPurchases(): Promise<void> {
    await this.updateEntitlement(() => this.account.http.sendRequest('get', '/subscription'));
    const ownedProof = await this.findProofToVerify();
    if (ownedProof) this.queuedProofs.set(ownedProof.token, ownedProof);
    for (const [token, proof] of this.queuedProofs) {
      await this.verifyProof(proof);
      this.queuedProofs.delete(token);
    }
  }

  /** Finds a purchase that an earlier run of the app left unfinished, or that the user changed. */
  private async findProofToVerify(): Promise<PurchaseProof | null> {
    const isSettled = this.hasFinishedPurchase && this.store.getState().canPlaceCalls;
    if (isSettled && !this.hasOpenedManagement) return null;
    try {
      return await this.billing.currentEntitlement();
    } catch (error) {
      // Not retried, because a phone without Google Play always fails here.
      logError('currentEntitlement', error);
      return null;
    }
  }

  /** Rejects when the server gives no verdict. */
  private async verifyProof(proof: PurchaseProof): Promise<VerificationOutcome> {
    try {
      await this.updateEntitlement(() =>
        this.account.http.sendRequest('put', '/subscription', { body: proof }),
      );
    } catch (error) {
      if (hasErrorCode(error, 'purchase_pending')) return 'pending';
      if (hasErrorCode(error, 'purchase_in_use')) return 'otherAccount';
      if (hasErrorCode(error, 'purchase_invalid')) return 'noSubscription';
      throw error;
    }
    logRejection('finishPurchase', this.finishPurchase(proof));
    return this.store.getState().canPlaceCalls ? 'unlocked' : 'noSubscription';
  }

  private async finishPurchase(proof: PurchaseProof): Promise<void> {
    this.hasFinishedPurchase = false;
    await this.billing.finishPurchase(proof);
    this.hasFinishedPurchase = true;
  }

  /** Requests run one at a time, so that an older response cannot overwrite a newer one. */
  private updateEntitlement(sendRequest: () => Promise<Entitlement>): Promise<void> {
    return this.requestMutex.runExclusive(async () => {
      const entitlement = await sendRequest();
      this.store.setState({ entitlement, canPlaceCalls: isEntitled(entitlement) });
    });
  }
}
