import { ApiError } from '../../api/api-error';
import type { SocketClient } from '../../api/socket-client';
import type { Cursor, Envelope, Schemas } from '../../api/types';
import { failUndeliveredMessages } from '../../database/delivery-queries';
import { deleteExpiredMessages } from '../../database/expiry-queries';
import { EventChannel } from '../../utils/event-channel';
import type { Conversation } from '../conversation';
import { getCursor, isAfterCursor, isContiguous } from '../envelope-position';
import { SERVER_RETENTION_MS } from '../message-rules';
import { correctClockStep } from '../time/clock-correction';
import type { Transaction } from '../transaction';
import { applyEnvelopes, type CallSignal, type PageOutcome } from './apply-envelopes';

/** Fetches the partner's stored envelopes and applies them. */
export class Receiver {
  readonly messagesReceived = new EventChannel();
  /** Emitted before the commit, which a call need not wait for. A failed commit repeats it. */
  readonly callSignalReceived = new EventChannel<CallSignal>();
  /** A sync reached the end of the server's envelopes. */
  readonly synced = new EventChannel();

  constructor(
    private readonly conversation: Conversation,
    private readonly socket: SocketClient,
    private readonly refreshPair: () => Promise<void>,
  ) {}

  /** Applies pushed envelopes. Returns false when they do not continue the cursor: sync instead. */
  async applyPushedEnvelopes(envelopes: readonly Envelope[]): Promise<boolean> {
    const outcome = await this.conversation.runTransaction((transaction) => {
      const { cursor, hasEnded } = transaction.record;
      const newEnvelopes = envelopes.filter((envelope) => isAfterCursor(envelope, cursor));
      if (hasEnded || !isContiguous(newEnvelopes, cursor)) return null;
      return this.applyPage(transaction, newEnvelopes);
    });
    if (outcome?.hasMessages) this.messagesReceived.emit();
    return outcome !== null;
  }

  async syncEnvelopes(): Promise<void> {
    let pageAfter: Cursor | undefined;
    do {
      const { envelopes, hasMore } = await this.fetchPage(pageAfter);
      if (envelopes.some((envelope) => this.hasUnknownKey(envelope))) await this.refreshPair();
      const outcome = await this.conversation.runTransaction((transaction) =>
        this.applyPage(transaction, envelopes),
      );
      if (outcome.hasMessages) this.messagesReceived.emit();
      if (outcome.isPaused) return;
      const lastEnvelope = envelopes.at(-1);
      pageAfter = hasMore && lastEnvelope ? getCursor(lastEnvelope) : undefined;
    } while (pageAfter);

    // Every receipt has now arrived, and the server has deleted what is older than its retention.
    await this.conversation.runTransaction(({ database, now }) =>
      failUndeliveredMessages(database, { column: 'sentAt', value: now - SERVER_RETENTION_MS }),
    );
    this.synced.emit();
  }

  private async fetchPage(pageAfter: Cursor | undefined): Promise<Schemas['SyncResponse']> {
    const { conversation, socket } = this;
    const { pairId, cursor } = conversation.store.getState();
    const requestedAt = conversation.serverClock.getMonotonicTime();
    const page = await socket.sendRequest('envelope:sync', { pairId, cursor, pageAfter });
    if ('error' in page) throw new ApiError(page.error);

    await conversation.runTransaction(async (transaction) => {
      const { serverClock } = conversation;
      const stepMs = serverClock.adoptServerTime(Date.parse(page.serverTime), requestedAt);
      if (stepMs > 0) await correctClockStep(transaction, serverClock.getTime(), stepMs);
    });
    return page;
  }

  private hasUnknownKey({ senderKeyId }: Envelope): boolean {
    const { partnerKey, pendingPartnerKey } = this.conversation.store.getState();
    return senderKeyId !== partnerKey.id && senderKeyId !== pendingPartnerKey?.id;
  }

  private async applyPage(
    transaction: Transaction,
    envelopes: readonly Envelope[],
  ): Promise<PageOutcome> {
    const outcome = await applyEnvelopes(transaction, this.conversation.getSessionKey(), envelopes);
    for (const callSignal of outcome.callSignals) this.callSignalReceived.emit(callSignal);
    // A late read receipt can put a deadline in the past.
    await deleteExpiredMessages(transaction.database, transaction.now);
    return outcome;
  }
}
