import { z } from 'zod';
import type { Conversation } from '../messaging/conversation';
import type { Receiver } from '../messaging/receiving/receiver';
import { enqueuePayload } from '../messaging/sending/outbox';
import { prepareBatch } from '../messaging/sending/outbox-encryption';
import type { Clock } from '../platform/clock';
import { logError } from '../utils/errors';
import { RetryingTask } from '../utils/retrying-task';
import type { Unsubscribe } from '../utils/store';

/** Far more than one call produces. It bounds the signals of calls that were never answered. */
const MAX_BUFFERED_SIGNALS = 200;

/** Counts the caller's offers, so that the replies to a superseded one can be recognized. */
const offerNumber = z.number().int();

const candidate = z.object({
  candidate: z.string(),
  sdpMid: z.string().nullish(),
  sdpMLineIndex: z.number().nullish(),
});

const signalSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('offer'), offerNumber, sdp: z.string() }),
  z.object({ type: z.literal('answer'), offerNumber, sdp: z.string() }),
  z.object({ type: z.literal('candidate'), offerNumber, candidate }),
  z.object({ type: z.literal('offerRequest') }),
  z.object({ type: z.literal('mediaState'), isMuted: z.boolean(), isCameraOn: z.boolean() }),
]);

export type Signal = z.infer<typeof signalSchema>;

export interface SignalChannel {
  sendSignal(signal: Signal): void;
  /**
   * First delivers the signals that arrived before this subscription. Unsubscribing drops the call's
   * signals that are not yet in the outbox, where they would delay the next call's offer.
   */
  subscribe(listener: (signal: Signal) => void): Unsubscribe;
}

interface AddressedSignal {
  callId: string;
  signal: Signal;
}

/** Carries signals as encrypted envelopes, which arrive in order. A signal never rings. */
export class Signalling {
  private readonly unsubscribe: Unsubscribe;
  private readonly sendTask: RetryingTask;
  private readonly listeners = new Map<string, (signal: Signal) => void>();
  private readonly outgoingSignals = new Set<AddressedSignal>();
  private bufferedSignals: AddressedSignal[] = [];

  constructor(
    private readonly conversation: Conversation,
    receiver: Receiver,
    clock: Clock,
  ) {
    this.sendTask = new RetryingTask('sendCallSignals', clock, () => this.enqueueSignals());
    this.unsubscribe = receiver.callSignalReceived.subscribe(({ callId, signal }) => {
      const result = signalSchema.safeParse(signal);
      if (result.success) this.deliverSignal({ callId, signal: result.data });
      else logError('parseCallSignal', result.error);
    });
  }

  openChannel(callId: string): SignalChannel {
    return {
      sendSignal: (signal) => {
        this.outgoingSignals.add({ callId, signal });
        this.sendTask.requestRun();
      },
      subscribe: (listener) => {
        this.listeners.set(callId, listener);
        for (const buffered of this.bufferedSignals.splice(0)) this.deliverSignal(buffered);
        return () => this.closeChannel(callId);
      },
    };
  }

  stop(): void {
    this.unsubscribe();
    this.sendTask.stop();
  }

  private closeChannel(callId: string): void {
    this.listeners.delete(callId);
    for (const outgoing of this.outgoingSignals) {
      if (outgoing.callId === callId) this.outgoingSignals.delete(outgoing);
    }
  }

  private deliverSignal(received: AddressedSignal): void {
    const listener = this.listeners.get(received.callId);
    if (listener) listener(received.signal);
    else this.bufferedSignals = [...this.bufferedSignals, received].slice(-MAX_BUFFERED_SIGNALS);
  }

  /** A burst of candidates shares one transaction, and never queues ahead of an answer's send. */
  private async enqueueSignals(): Promise<void> {
    if (this.outgoingSignals.size === 0) return;
    const enqueuedSignals = await this.conversation.runTransaction(async (transaction) => {
      const signals = [...this.outgoingSignals];
      for (const { callId, signal } of signals) {
        await enqueuePayload(transaction, { type: 'callSignal', callId, signal });
      }
      // Encrypting here saves the sender a disk sync before it transmits.
      await prepareBatch(transaction, this.conversation.getSessionKey());
      return signals;
    });
    for (const enqueued of enqueuedSignals) this.outgoingSignals.delete(enqueued);
  }
}
