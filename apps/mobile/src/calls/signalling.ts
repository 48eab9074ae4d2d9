import { z } from 'zod';
import type { Conversation } from '../messaging/conversation';
import { enqueuePayload } from '../messaging/outbox';
import type { Receiver } from '../messaging/receiver';
import { logError, logRejection } from '../utils/errors';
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
  /** First delivers the signals that arrived before this subscription. */
  subscribe(listener: (signal: Signal) => void): Unsubscribe;
}

interface AddressedSignal {
  callId: string;
  signal: Signal;
}

/** Carries signals as encrypted envelopes, which arrive once and in order. A signal never rings. */
export class Signalling {
  readonly stop: Unsubscribe;

  private readonly listeners = new Map<string, (signal: Signal) => void>();
  private pendingBatch: AddressedSignal[] | null = null;
  private bufferedSignals: AddressedSignal[] = [];

  constructor(
    private readonly conversation: Conversation,
    receiver: Receiver,
  ) {
    this.stop = receiver.callSignalReceived.subscribe(({ callId, signal }) => {
      const result = signalSchema.safeParse(signal);
      if (result.success) this.deliverSignal({ callId, signal: result.data });
      else logError('parseCallSignal', result.error);
    });
  }

  openChannel(callId: string): SignalChannel {
    return {
      sendSignal: (signal) => this.sendSignal({ callId, signal }),
      subscribe: (listener) => {
        this.listeners.set(callId, listener);
        for (const buffered of this.bufferedSignals.splice(0)) this.deliverSignal(buffered);
        return () => this.listeners.delete(callId);
      },
    };
  }

  private deliverSignal(received: AddressedSignal): void {
    const listener = this.listeners.get(received.callId);
    if (listener) listener(received.signal);
    else this.bufferedSignals = [...this.bufferedSignals, received].slice(-MAX_BUFFERED_SIGNALS);
  }

  /** Candidates come in bursts, so the signals that wait for a transaction share it. */
  private sendSignal(outgoing: AddressedSignal): void {
    if (this.pendingBatch) {
      this.pendingBatch.push(outgoing);
      return;
    }
    const batch = [outgoing];
    const closeBatch = (): void => {
      if (this.pendingBatch === batch) this.pendingBatch = null;
    };
    this.pendingBatch = batch;
    const enqueued = this.conversation.runTransaction(async (transaction) => {
      closeBatch();
      for (const { callId, signal } of batch) {
        await enqueuePayload(transaction, { type: 'callSignal', callId, signal });
      }
    });
    logRejection('sendCallSignal', enqueued.finally(closeBatch));
  }
}
