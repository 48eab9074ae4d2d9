import { hasErrorCode } from '../api/api-error';
import type { SocketClient } from '../api/socket-client';
import type { Envelope } from '../api/types';
import type { Platform } from '../platform';
import { logRejection } from '../utils/errors';
import { RetryingTask } from '../utils/retrying-task';
import { observeStore, type Unsubscribe } from '../utils/store';
import { SECOND_MS } from '../utils/time';
import { Timer } from '../utils/timer';
import type { Conversation } from './conversation';
import { Receiver } from './receiving/receiver';
import { Sender } from './sending/sender';

/** The server's pub/sub can drop an event, so a connected phone also polls. */
const SYNC_INTERVAL_MS = 30 * SECOND_MS;

interface DeliveryDependencies {
  conversation: Conversation;
  socket: SocketClient;
  platform: Pick<Platform, 'clock' | 'appState'>;
  refreshPair: () => Promise<void>;
}

/**
 * The delivery loop: sync, refresh the pair, then flush the outbox, one step at a time. Syncing
 * first applies what the partner's old key sent before the user can accept a new one.
 */
export class DeliveryService {
  readonly sender: Sender;
  readonly receiver: Receiver;

  private readonly task: RetryingTask;
  private readonly syncTimer: Timer;
  private readonly subscriptions: Unsubscribe[];
  private needsPairRefresh = true;
  private needsSync = true;
  private releaseConnection: Unsubscribe | null = null;

  constructor(private readonly dependencies: DeliveryDependencies) {
    const { conversation, socket, platform, refreshPair } = dependencies;
    this.sender = new Sender(conversation, socket);
    this.receiver = new Receiver(conversation, socket, refreshPair);
    this.task = new RetryingTask('deliver', platform.clock, () => this.runSteps());
    this.syncTimer = new Timer(platform.clock, () => void this.syncNow());
    this.subscriptions = [
      socket.connected.subscribe(() => this.requestPairRefresh()),
      socket.subscribeToEvent('pair:changed', () => this.requestPairRefresh()),
      socket.subscribeToEvent('envelope:new', ({ envelopes }) => {
        logRejection('receiveEnvelopes', this.receiveEnvelopes(envelopes));
      }),
      conversation.outboxChanged.subscribe(() => this.requestFlush()),
      platform.appState.subscribe(({ status }) => {
        if (status === 'active') void this.syncNow();
      }),
      observeStore(
        conversation.store,
        (record) => record.pendingPartnerKey,
        () => void this.syncNow(),
      ),
    ];
  }

  /** Syncs and flushes if the socket is connected. Resolves when that has succeeded or failed. */
  syncNow(): Promise<void> {
    this.needsSync = true;
    return this.task.runNow();
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.task.stop();
    this.syncTimer.stop();
    this.releaseConnection?.();
  }

  private requestPairRefresh(): void {
    this.needsPairRefresh = true;
    void this.syncNow();
  }

  private requestFlush(): void {
    // A message that is sent just before the user leaves the app must still go out.
    this.releaseConnection ??= this.dependencies.socket.holdConnection();
    this.task.requestRun();
  }

  private async receiveEnvelopes(envelopes: readonly Envelope[]): Promise<void> {
    const storedEnvelopes = envelopes.filter((envelope) => envelope.kind !== 'typing');
    if (storedEnvelopes.length === 0) return;
    if (!(await this.receiver.applyPushedEnvelopes(storedEnvelopes))) await this.syncNow();
  }

  private async runSteps(): Promise<void> {
    try {
      let hasMoreSteps = true;
      while (hasMoreSteps && this.dependencies.socket.isConnected) {
        hasMoreSteps = await this.runNextStep();
      }
    } catch (error) {
      if (!hasErrorCode(error, 'rate_limited')) {
        this.needsPairRefresh = true;
        this.needsSync = true;
      }
      throw error;
    }
  }

  private async runNextStep(): Promise<boolean> {
    const { conversation, refreshPair } = this.dependencies;
    const { hasEnded } = conversation.store.getState();
    if (this.needsSync && !hasEnded) {
      this.needsSync = false;
      await this.receiver.syncEnvelopes().catch((error: unknown) => {
        if (!hasErrorCode(error, 'pair_changed')) throw error;
        this.needsPairRefresh = true;
      });
      this.syncTimer.start(SYNC_INTERVAL_MS);
    } else if (this.needsPairRefresh && !hasEnded) {
      this.needsPairRefresh = false;
      await refreshPair();
    } else if (!(await this.sender.sendNextBatch())) {
      this.releaseConnection?.();
      this.releaseConnection = null;
      return false;
    }
    return true;
  }
}
