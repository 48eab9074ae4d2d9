import { decryptEnvelope, SESSION_CHAIN_ID } from '@twonook/crypto';
import { createStore } from 'zustand/vanilla';
import type { SocketClient } from '../api/socket-client';
import type { Envelope } from '../api/types';
import type { Clock } from '../platform/clock';
import { logRejection } from '../utils/errors';
import type { Unsubscribe } from '../utils/store';
import { formatIsoTime, SECOND_MS } from '../utils/time';
import { Timer } from '../utils/timer';
import type { Conversation } from './conversation';
import { parsePayload } from './payloads';
import type { Receiver } from './receiving/receiver';
import { buildEnvelope } from './sending/outbox-encryption';

const SIGNAL_INTERVAL_MS = 3 * SECOND_MS;
const IDLE_TIMEOUT_MS = 5 * SECOND_MS;
const MAX_SIGNAL_AGE_MS = 10 * SECOND_MS;

/** Sends and receives the typing signal, which is relayed and never stored. */
export class TypingService {
  readonly store = createStore(() => ({ isPartnerTyping: false }));

  private readonly idleTimer: Timer;
  private readonly subscriptions: Unsubscribe[];
  private lastSignalTime = -Infinity;

  constructor(
    private readonly conversation: Conversation,
    private readonly socket: SocketClient,
    private readonly clock: Clock,
    receiver: Receiver,
  ) {
    const clearTyping = (): void => this.store.setState({ isPartnerTyping: false });
    this.idleTimer = new Timer(clock, clearTyping);
    this.subscriptions = [
      receiver.messagesReceived.subscribe(clearTyping),
      socket.subscribeToEvent('envelope:new', ({ envelopes }) => {
        if (!envelopes.some((envelope) => this.isFreshSignal(envelope))) return;
        this.store.setState({ isPartnerTyping: true });
        this.idleTimer.start(IDLE_TIMEOUT_MS);
      }),
    ];
  }

  /** Call on every keystroke. */
  reportTyping(): void {
    const { conversation, socket } = this;
    const record = conversation.store.getState();
    const time = this.clock.getMonotonicTime();
    if (time - this.lastSignalTime < SIGNAL_INTERVAL_MS) return;
    if (!socket.isConnected || record.pendingPartnerKey || record.hasEnded) return;
    this.lastSignalTime = time;

    const envelope = buildEnvelope(
      { record, senderId: conversation.accountId, sequenceNumber: 0 },
      { type: 'typing', createdAt: formatIsoTime(conversation.serverClock.getTime()) },
      { chainId: SESSION_CHAIN_ID, key: conversation.getSessionKey() },
    );
    logRejection('reportTyping', socket.sendRequest('envelope:send', { envelopes: [envelope] }));
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.idleTimer.stop();
  }

  private isFreshSignal(envelope: Envelope): boolean {
    const { conversation } = this;
    const { partnerId } = conversation.store.getState();
    if (envelope.kind !== 'typing' || envelope.senderId !== partnerId) return false;
    const payload = parsePayload('typing', decryptEnvelope(envelope, conversation.getSessionKey()));
    if (payload?.type !== 'typing') return false;
    const ageMs = conversation.serverClock.getTime() - Date.parse(payload.createdAt);
    return Math.abs(ageMs) <= MAX_SIGNAL_AGE_MS;
  }
}
