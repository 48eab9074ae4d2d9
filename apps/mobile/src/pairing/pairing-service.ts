import { createStore } from 'zustand/vanilla';
import type { SignedInAccount } from '../account/account-service';
import type { OwnKey } from '../account/device-key-service';
import { updateDeviceRecord } from '../account/device-record';
import { hasErrorCode } from '../api/api-error';
import type { SocketClient } from '../api/socket-client';
import type { Pair } from '../api/types';
import { Conversation, type ConversationContext } from '../messaging/conversation';
import { applyPairUpdate } from '../messaging/pair-updates';
import type { Clock } from '../platform/clock';
import { logError, StoppedError } from '../utils/errors';
import { Mutex } from '../utils/mutex';
import { RetryingTask } from '../utils/retrying-task';
import { observeStore, type ReadonlyStore, type Unsubscribe } from '../utils/store';
import { SECOND_MS } from '../utils/time';
import { Timer } from '../utils/timer';

const POLL_INTERVAL_MS = 30 * SECOND_MS;

export interface PairingState {
  /** `paired` includes a conversation that the partner has left. */
  status: 'loading' | 'storageError' | 'unpaired' | 'paired';
  conversation: Conversation | null;
}

export interface PairingCode {
  code: string;
  /** On this phone's wall clock. */
  expiresAt: number;
  lifetimeMs: number;
}

interface PairingDependencies {
  account: SignedInAccount;
  socket: SocketClient;
  clock: Clock;
  deviceKeyStore: ReadonlyStore<{ ownKey: OwnKey | null }>;
}

/** Pairs and unpairs, and keeps the local conversation in step with the server's pair. */
export class PairingService {
  readonly store = createStore<PairingState>(() => ({ status: 'loading', conversation: null }));

  private readonly mutex = new Mutex();
  private readonly discoveryTask: RetryingTask;
  private readonly pollTimer: Timer;
  private readonly subscriptions: Unsubscribe[];
  private isStopped = false;

  constructor(private readonly dependencies: PairingDependencies) {
    const { socket, clock, deviceKeyStore } = dependencies;
    this.discoveryTask = new RetryingTask('discoverPair', clock, () => this.discoverPair());
    const runDiscovery = (): void => void this.discoveryTask.runNow();
    this.pollTimer = new Timer(clock, runDiscovery);
    this.subscriptions = [
      socket.connected.subscribe(runDiscovery),
      socket.subscribeToEvent('pair:changed', runDiscovery),
      observeStore(
        deviceKeyStore,
        (state) => state.ownKey,
        () => void this.mutex.runExclusive(() => this.loadConversation()),
      ),
    ];
  }

  async createCode(): Promise<PairingCode> {
    const { account, clock } = this.dependencies;
    const { code, expiresInSec } = await account.http.sendRequest('post', '/pair/code');
    await updateDeviceRecord(account.database, { hasUsedPairingCode: true });
    const lifetimeMs = expiresInSec * SECOND_MS;
    return { code, lifetimeMs, expiresAt: clock.getWallTime() + lifetimeMs };
  }

  async joinPair(code: string): Promise<void> {
    const { database, http } = this.dependencies.account;
    await updateDeviceRecord(database, { hasUsedPairingCode: true });
    try {
      await http.sendRequest('post', '/pair/join', { body: { code } });
    } catch (error) {
      // The response to an earlier, successful attempt was lost.
      if (!hasErrorCode(error, 'already_paired')) throw error;
    }
    await this.refreshPair();
  }

  /** Fetches the pair, and starts, updates or ends the conversation to match. */
  refreshPair(): Promise<void> {
    return this.mutex.runExclusive(async () => this.applyPair(await this.fetchPair()));
  }

  /** Dissolves the pair and deletes its history from this phone. */
  leavePair(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { conversation } = this.store.getState();
      if (!conversation) return;
      const { pairId, hasEnded } = conversation.store.getState();
      if (!hasEnded) await this.dissolvePair(pairId);
      await conversation.deleteAllData();
      this.setConversation(null);
    });
  }

  stop(): void {
    this.isStopped = true;
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.discoveryTask.stop();
    this.pollTimer.stop();
    this.store.getState().conversation?.stop();
  }

  private getContext(): ConversationContext | null {
    const { account, clock, deviceKeyStore } = this.dependencies;
    const { ownKey } = deviceKeyStore.getState();
    return ownKey && { accountId: account.accountId, database: account.database, ownKey, clock };
  }

  /** A conversation is bound to the user's key, so it is opened again when that key changes. */
  private async loadConversation(): Promise<void> {
    this.store.getState().conversation?.stop();
    this.store.setState({ status: 'loading', conversation: null });
    const context = this.getContext();
    if (!context) return;
    try {
      const conversation = await Conversation.loadStored(context);
      // A new phone of a paired account goes straight to the chat. Discovery retries a failure.
      const pair = conversation ? null : await this.fetchPair().catch(() => null);
      if (pair) await this.applyPair(pair);
      else this.setConversation(conversation);
    } catch (error) {
      logError('loadConversation', error);
      this.store.setState({ status: 'storageError' });
    }
  }

  /** Watches for a partner while unpaired. A conversation's delivery loop refreshes its own pair. */
  private async discoverPair(): Promise<void> {
    if (this.store.getState().conversation || !this.dependencies.socket.isConnected) return;
    this.pollTimer.start(POLL_INTERVAL_MS);
    await this.refreshPair();
  }

  private async applyPair(pair: Pair | null): Promise<void> {
    const { conversation } = this.store.getState();
    const context = this.getContext();
    if (conversation) {
      await conversation.runTransaction((transaction) => applyPairUpdate(transaction, pair));
    } else if (pair && context && !(await Conversation.isStored(context))) {
      // A stored conversation is closed while the user's key changes. Replacing it would adopt the
      // server's partner key without asking.
      this.setConversation(await Conversation.createForPair(context, pair));
    }
  }

  private setConversation(conversation: Conversation | null): void {
    if (this.isStopped) throw new StoppedError();
    this.dependencies.socket.connectForPair(conversation?.store.getState().pairId ?? null);
    this.store.setState({ status: conversation ? 'paired' : 'unpaired', conversation });
  }

  private async fetchPair(): Promise<Pair | null> {
    try {
      return await this.dependencies.account.http.sendRequest('get', '/pair');
    } catch (error) {
      if (hasErrorCode(error, 'not_paired')) return null;
      throw error;
    }
  }

  private async dissolvePair(pairId: string): Promise<void> {
    try {
      await this.dependencies.account.http.sendRequest('delete', '/pair', { query: { pairId } });
    } catch (error) {
      if (!hasErrorCode(error, 'pair_changed')) throw error;
    }
  }
}
