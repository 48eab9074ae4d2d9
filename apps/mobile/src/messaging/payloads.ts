import { z } from 'zod';
import type { EnvelopeKind } from '../api/types';
import { attachmentDescriptorSchema } from '../database/attachment';
import { ATTACHMENT_TYPES } from '../database/message';
import { historyPayloadSchema } from '../history/history-payloads';

const KEM_PUBLIC_KEY_PATTERN = /^[A-Za-z0-9+/]{1622}==$/;
const KEM_CIPHERTEXT_PATTERN = /^[A-Za-z0-9+/]{1494}==$/;

const time = z.iso.datetime();
const chainId = z.uint32().positive();
const emoji = z.string().min(1).max(64);

/** What every payload of kind `message` has, including types from later app versions. */
export const messageHeaderSchema = z.object({
  messageId: z.uuid(),
  expiresAfterSec: z.uint32().positive().nullish(),
});

const messageSchema = messageHeaderSchema.extend({
  replyToId: z.uuid().optional(),
  // A message can be edited and reacted to while it waits in the outbox.
  editedAt: time.optional(),
  reaction: emoji.optional(),
});

const payloadSchema = z.discriminatedUnion('type', [
  messageSchema.extend({ type: z.literal('text'), body: z.string() }),
  messageSchema.extend({
    type: z.enum(ATTACHMENT_TYPES),
    body: z.string().optional(),
    attachment: attachmentDescriptorSchema,
  }),
  z.object({
    type: z.literal('receipt'),
    status: z.enum(['delivered', 'read', 'failed']),
    envelopeIds: z.array(z.string()),
    /** Each envelope's `sentAt`, for a sender that lost the server's acknowledgement. */
    sentTimes: z.array(time),
    occurredAt: time,
  }),
  z.object({ type: z.literal('typing'), createdAt: time }),
  z.object({
    type: z.literal('unsend'),
    messageId: z.uuid(),
    /** Where the placeholder goes on a phone that never received the message. */
    position: z.object({ sentAt: time, sequenceNumber: z.uint32() }).optional(),
  }),
  z.object({ type: z.literal('unsentMessages'), messageIds: z.array(z.uuid()) }),
  z.object({
    type: z.literal('timer'),
    timerSec: z.uint32(),
    version: z.int(),
    authorId: z.uuid(),
    /** The id of the system line. Absent when the setting is repeated after a key change. */
    messageId: z.uuid().optional(),
  }),
  z.object({
    type: z.literal('profile'),
    name: z.string().nullable(),
    photo: z.base64().nullable(),
    timeZone: z.string().nullable(),
  }),
  z.object({ type: z.literal('edit'), messageId: z.uuid(), body: z.string(), editedAt: time }),
  z.object({ type: z.literal('reaction'), messageId: z.uuid(), emoji: emoji.nullable() }),
  z.object({ type: z.literal('callSignal'), callId: z.uuid(), signal: z.unknown() }),
  z.object({
    type: z.literal('keyOffer'),
    chainId,
    publicKey: z.string().regex(KEM_PUBLIC_KEY_PATTERN),
    /** The chain that the offering phone receives on. Tells the sender that an accept was lost. */
    currentChainId: z.uint32(),
  }),
  z.object({
    type: z.literal('keyAccept'),
    chainId,
    kemCiphertext: z.string().regex(KEM_CIPHERTEXT_PATTERN),
  }),
  historyPayloadSchema,
]);

export type Payload = z.infer<typeof payloadSchema>;
export type PayloadOf<Type extends Payload['type']> = Extract<Payload, { type: Type }>;
export type MessagePayload = PayloadOf<'text' | (typeof ATTACHMENT_TYPES)[number]>;

export const KIND_BY_PAYLOAD_TYPE: Record<Payload['type'], EnvelopeKind> = {
  text: 'message',
  image: 'message',
  video: 'message',
  file: 'message',
  voice: 'message',
  receipt: 'receipt',
  typing: 'typing',
  unsend: 'unsend',
  timer: 'timer',
  unsentMessages: 'contentUpdate',
  profile: 'contentUpdate',
  edit: 'contentUpdate',
  reaction: 'contentUpdate',
  historyRequest: 'contentUpdate',
  historyApproval: 'contentUpdate',
  historyPull: 'contentUpdate',
  historyBatch: 'contentUpdate',
  historyEnd: 'contentUpdate',
  callSignal: 'callSignal',
  keyOffer: 'keyUpdate',
  keyAccept: 'keyUpdate',
};

export function isMessagePayload(payload: Payload): payload is MessagePayload {
  return KIND_BY_PAYLOAD_TYPE[payload.type] === 'message';
}

/**
 * Returns null for a payload that this version does not know, and for one under the wrong `kind`,
 * which would bypass the server's checks for its own kind.
 */
export function parsePayload(kind: EnvelopeKind, plaintext: unknown): Payload | null {
  const { data: payload } = payloadSchema.safeParse(plaintext);
  return payload && KIND_BY_PAYLOAD_TYPE[payload.type] === kind ? payload : null;
}
