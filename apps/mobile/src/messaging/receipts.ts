import type { Envelope } from '../api/types';
import {
  changeOwnStates,
  failUndeliveredMessages,
  markMessagesRead,
  type ReadRow,
} from '../database/delivery-queries';
import type { MessageState } from '../database/message';
import { updateMessage } from '../database/message-writes';
import { splitIntoChunks } from '../utils/arrays';
import { DAY_MS, formatIsoTime } from '../utils/time';
import { getEnvelopePosition } from './envelope-position';
import type { PayloadOf } from './payloads';
import { enqueueItem, enqueuePayload } from './sending/outbox';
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
  rows: readonly ReadRow[],
  readAt: number,
): Promise<void> {
  const envelopes = rows.flatMap(({ envelopeId, ...row }) =>
    envelopeId ? { envelopeId, ...row } : [],
  );
  for (const chunk of splitIntoChunks(envelopes, MAX_RECEIPT_ID_COUNT)) {
    const payload: Receipt = {
      type: 'receipt',
      status: 'read',
      envelopeIds: chunk.map(({ envelopeId }) => envelopeId),
      sentTimes: chunk.map(({ sentAt }) => formatIsoTime(sentAt)),
      occurredAt: formatIsoTime(readAt),
    };
    const expirations = chunk.map(({ envelopeId, expireAt }) => ({
      envelopeId,
      deleteAt: formatIsoTime(expireAt ?? readAt + READ_RETENTION_MS),
    }));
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
export async function applyReceipt(transaction: Transaction, receipt: Receipt): Promise<void> {
  const { database, now, accountId: senderId } = transaction;
  const { envelopeIds, sentTimes, status } = receipt;
  const fromStates: MessageState[] = ['queued', 'sent', 'failed'];
  if (status === 'read') fromStates.push('delivered');
  const rows = await changeOwnStates(database, envelopeIds, fromStates, status);

  const sentTimeById = new Map(envelopeIds.map((id, index) => [id, sentTimes[index]]));
  for (const { id, envelopeId, sequenceNumber, sortKey } of rows) {
    const sentAt = envelopeId && sentTimeById.get(envelopeId);
    if (!sentAt || sequenceNumber === null) continue;
    const position = getEnvelopePosition({ sentAt, senderId, sequenceNumber });
    if (position.sortKey !== sortKey) await updateMessage(database, id, position);
  }

  if (status === 'read') {
    const ids = rows.map((row) => row.id);
    await markMessagesRead(database, ids, Math.min(Date.parse(receipt.occurredAt), now));
  } else {
    // Delivery is ordered, so an earlier message with no receipt never arrived.
    const value = Math.max(0, ...rows.map((row) => row.sequenceNumber ?? 0));
    await failUndeliveredMessages(database, { column: 'sequenceNumber', value });
  }
}
