import { z } from 'zod';
import type { Attachment } from './attachment';

export const ATTACHMENT_TYPES = ['image', 'video', 'file', 'voice'] as const;

export type AttachmentType = (typeof ATTACHMENT_TYPES)[number];

/** `unsupported` comes from a newer app version; `undecryptable` failed authentication. */
export type MessageType = 'text' | AttachmentType | 'system' | 'unsupported' | 'undecryptable';

export type MessageState = 'queued' | 'sent' | 'delivered' | 'read' | 'unsent' | 'failed';

/** What a system line reports. The line's `fromMe` tells who caused it. */
export const systemEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('timerChanged'), timerSec: z.uint32() }),
  z.object({ type: z.literal('keyChanged') }),
  z.object({
    type: z.literal('call'),
    kind: z.enum(['voice', 'video']),
    outcome: z.enum(['answered', 'missed', 'declined', 'failed']),
    durationSec: z.number().nonnegative(),
  }),
]);

export type SystemEvent = z.infer<typeof systemEventSchema>;

/** The message that a reply refers to. It is read from that message, so it empties with it. */
export interface Quote {
  fromMe: boolean;
  type: MessageType;
  body: string | null;
}

/** Times are Unix milliseconds on the server's clock. */
export interface Message {
  id: string;
  sortKey: string;
  fromMe: boolean;
  type: MessageType;
  state: MessageState;
  /** The text, or an attachment's caption. */
  body: string | null;
  attachment: Attachment | null;
  systemEvent: SystemEvent | null;
  replyToId: string | null;
  /** Null with a `replyToId` when the original is gone. */
  quote: Quote | null;
  ownReaction: string | null;
  partnerReaction: string | null;
  sentAt: number;
  editedAt: number | null;
  expiresAfterSec: number | null;
  expireAt: number | null;
}
