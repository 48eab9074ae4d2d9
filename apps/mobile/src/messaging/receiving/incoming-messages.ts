import type { Envelope } from '../../api/types';
import type { AttachmentDescriptor } from '../../database/attachment';
import { findKnownMessageIds, findMessageRow } from '../../database/message-reads';
import {
  insertAttachment,
  insertMessages,
  type NewMessageRow,
  updateMessage,
} from '../../database/message-writes';
import { getEnvelopePosition } from '../envelope-position';
import { isMessagePayload, messageHeaderSchema, parsePayload } from '../payloads';
import { enqueueReadReceipts, enqueueReceipts } from '../receipts';
import type { Transaction } from '../transaction';

export interface IncomingMessage {
  envelope: Envelope;
  row: NewMessageRow;
  attachment?: AttachmentDescriptor;
}

function buildBaseRow(envelope: Envelope): Omit<NewMessageRow, 'type'> {
  return {
    id: envelope.id,
    envelopeId: envelope.id,
    sequenceNumber: envelope.sequenceNumber,
    fromMe: 0,
    state: 'delivered',
    ...getEnvelopePosition(envelope),
  };
}

/** Keeps the payload for a later app version, and still honours its timer and an unsend. */
function parseUnsupportedMessage(envelope: Envelope, plaintext: unknown): IncomingMessage {
  const { data: header } = messageHeaderSchema.safeParse(plaintext);
  const row: NewMessageRow = {
    ...buildBaseRow(envelope),
    id: header?.messageId ?? envelope.id,
    type: 'unsupported',
    details: JSON.stringify(plaintext),
    expiresAfterSec: header?.expiresAfterSec,
  };
  return { envelope, row };
}

export function parseMessage(envelope: Envelope, plaintext: unknown): IncomingMessage {
  const payload = parsePayload(envelope.kind, plaintext);
  if (!payload || !isMessagePayload(payload)) return parseUnsupportedMessage(envelope, plaintext);
  const row: NewMessageRow = {
    ...buildBaseRow(envelope),
    id: payload.messageId,
    type: payload.type,
    body: payload.body,
    replyToId: payload.replyToId,
    partnerReaction: payload.reaction,
    editedAt: payload.editedAt ? Date.parse(payload.editedAt) : undefined,
    expiresAfterSec: payload.expiresAfterSec,
  };
  return { envelope, row, attachment: payload.type === 'text' ? undefined : payload.attachment };
}

/** The sender retried a message that this phone has, or had. It moves as it did for the sender. */
async function acknowledgeRepeat(transaction: Transaction, repeat: NewMessageRow): Promise<void> {
  const { database, now } = transaction;
  const { id, envelopeId = null, sequenceNumber, sentAt, sortKey } = repeat;
  const stored = await findMessageRow(database, id);
  if (!stored)
    return enqueueReadReceipts(transaction, [{ envelopeId, sentAt, expireAt: now }], now);
  if (stored.fromMe) return;

  await updateMessage(database, id, { envelopeId, sequenceNumber, sentAt, sortKey });
  if (stored.readAt !== null) {
    await enqueueReadReceipts(transaction, [{ ...stored, envelopeId, sentAt }], stored.readAt);
  }
}

export async function storeMessages(
  transaction: Transaction,
  messages: readonly IncomingMessage[],
): Promise<void> {
  if (messages.length === 0) return;
  const { database } = transaction;
  const ids = messages.map(({ row }) => row.id);
  const knownIds = await findKnownMessageIds(database, ids);
  const newMessages: IncomingMessage[] = [];
  const repeats: IncomingMessage[] = [];
  for (const message of messages) {
    (knownIds.has(message.row.id) ? repeats : newMessages).push(message);
    knownIds.add(message.row.id);
  }

  await insertMessages(
    database,
    newMessages.map(({ row }) => row),
  );
  for (const { row, attachment } of newMessages) {
    if (attachment) await insertAttachment(database, row.id, attachment, 'notDownloaded');
  }
  const envelopes = messages.map(({ envelope }) => envelope);
  await enqueueReceipts(transaction, 'delivered', envelopes);
  for (const { row } of repeats) await acknowledgeRepeat(transaction, row);
}

/** Shows "Failed to decrypt" and tells the sender, once for each envelope. */
export async function storeUndecryptable(
  transaction: Transaction,
  envelope: Envelope,
): Promise<void> {
  const { database } = transaction;
  if ((await findKnownMessageIds(database, [envelope.id])).size > 0) return;
  await insertMessages(database, [{ ...buildBaseRow(envelope), type: 'undecryptable' }]);
  await enqueueReceipts(transaction, 'failed', [envelope]);
}
