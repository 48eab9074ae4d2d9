import type { Envelope, Expiration } from '../api/types';
import {
  changeOwnStates,
  failUndeliveredMessages,
  markMessagesRead,
} from '../database/delivery-queries';
import type { MessageRow } from '../database/message-reads';
import { updateMessage } from '../database/message-writes';
import { splitIntoChunks } from '../utils/arrays';
import { DAY_MS, formatIsoTime } from '../utils/time';
import { getEnvelopePosition } from './envelope-position';
import { enqueueItem, enqueuePayload } from './outbox';
import type { PayloadOf } from './payloads';
import type { Transaction } from './transaction';

const MAX_RECEIPT_ID_COUNT = 500;
/** How long the server keeps a read message that has no timer. */
const READ_RETENTION_MS = DAY_MS;

type Receipt = PayloadOf<'receipt'>;

export async function enqueueReceipts(
  transaction: Transaction,
  status: 'delivered' | 'failed',
  envelopes: readonly Envelope[],
): Promise<void> {
  for (const chunk of splitIntoChunks(envelopes, MAX_RECEIPT_ID_COUNT)) {
    await enqueuePayload(transaction, {
      type: 'receipt',
      status,
      envelopeIds: chunk.map(({ id }) => id),
      sentTimes: chunk.map(({ sentAt }) => sentAt),
      occurredAt: formatIsoTime(transaction.now),
    });
  }
}

/** The server cannot read a receipt, so each one tells it in the clear when to delete. */
export async function enqueueReadReceipts(
  transaction: Transaction,
  rows: readonly Pick<MessageRow, 'envelopeId' | 'expireAt'>[],
  readAt: number,
): Promise<void> {
  const allExpirations = rows.flatMap(({ envelopeId, expireAt }): Expiration[] => {
    const deleteAt = formatIsoTime(expireAt ?? readAt + READ_RETENTION_MS);
    return envelopeId ? [{ envelopeId, deleteAt }] : [];
  });
  for (const expirations of splitIntoChunks(allExpirations, MAX_RECEIPT_ID_COUNT)) {
    const payload: Receipt = {
      type: 'receipt',
      status: 'read',
      envelopeIds: expirations.map(({ envelopeId }) => envelopeId),
      occurredAt: formatIsoTime(readAt),
    };
    await enqueueItem(transaction, { type: 'payload', payload, expirations });
  }
}

/** Marks the partner's messages read, starts their timers and tells the partner. */
export async function readMessages(
  transaction: Transaction,
  messageIds: readonly string[],
): Promise<void> {
  const { database, record, now } = transaction;
  const rows = await markMessagesRead(database, messageIds, now);
  if (!record.hasEnded) await enqueueReadReceipts(transaction, rows, now);
}

/** A receipt can overtake the server's acknowledgement, so it also settles a queued message. */
async function applyDelivery(transaction: Transaction, receipt: Receipt): Promise<void> {
  const { database, accountId: senderId } = transaction;
  const { envelopeIds, sentTimes, status } = receipt;
  const rows = await changeOwnStates(database, envelopeIds, ['queued', 'sent', 'failed'], status);
  const sentTimeById = new Map(envelopeIds.map((id, index) => [id, sentTimes?.[index]]));

  for (const { id, envelopeId, sequenceNumber, ...stored } of rows) {
    const sentAt = envelopeId && sentTimeById.get(envelopeId);
    if (!sentAt || sequenceNumber === null) continue;
    const position = getEnvelopePosition({ sentAt, senderId, sequenceNumber });
    if (position.sortKey !== stored.sortKey) await updateMessage(database, id, position);
  }

  // Delivery is ordered, so an earlier message with no receipt never arrived.
  const value = Math.max(0, ...rows.map((row) => row.sequenceNumber ?? 0));
  await failUndeliveredMessages(database, { column: 'sequenceNumber', value });
}

async function applyRead({ database, now }: Transaction, receipt: Receipt): Promise<void> {
  const unreadStates = ['queued', 'sent', 'failed', 'delivered'] as const;
  const rows = await changeOwnStates(database, receipt.envelopeIds, unreadStates, 'read');
  const ids = rows.map((row) => row.id);
  await markMessagesRead(database, ids, Math.min(Date.parse(receipt.occurredAt), now));
}

export function applyReceipt(transaction: Transaction, receipt: Receipt): Promise<void> {
  return receipt.status === 'read'
    ? applyRead(transaction, receipt)
    : applyDelivery(transaction, receipt);
}
