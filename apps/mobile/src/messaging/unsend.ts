import { findKnownMessageIds, findMessageRow } from '../database/message-reads';
import {
  deleteMessage,
  eraseMessageContent,
  insertMessages,
  updateMessage,
} from '../database/message-writes';
import { getEnvelopePosition } from './envelope-position';
import type { PayloadOf } from './payloads';
import { deleteRows, enqueueItem, listAllRows } from './sending/outbox';
import { recordOwnUpdate } from './sending/own-updates';
import type { Transaction } from './transaction';

/** Hides the message at once. The server's clock decides whether it stays removed. */
export async function requestUnsend(transaction: Transaction, messageId: string): Promise<void> {
  const { database } = transaction;
  const row = await findMessageRow(database, messageId);
  if (!row?.fromMe || row.type === 'system' || row.isUnsending || row.state === 'unsent') return;
  if (!row.envelopeId) return deleteMessage(database, messageId);

  await updateMessage(database, messageId, { isUnsending: 1 });
  await enqueueItem(transaction, { type: 'unsend', messageId, envelopeId: row.envelopeId });
}

/**
 * Call at a key change. The server may no longer hold their targets, and an unsent message must not
 * be encrypted again, so these unsends reach the partner in the repeated list instead.
 */
export async function completePendingUnsends(transaction: Transaction): Promise<void> {
  const { database } = transaction;
  for (const row of await listAllRows(database)) {
    if (row.item.type !== 'unsend') continue;
    const { messageId } = row.item;
    const isQueued = (await findMessageRow(database, messageId))?.state === 'queued';
    if (isQueued) await deleteMessage(database, messageId);
    else await eraseMessageContent(database, messageId);
    await deleteRows(database, [row]);
    await recordOwnUpdate(transaction, row.item);
  }
}

/** Applies the partner's notice, which affects only the partner's own messages. */
export async function applyUnsend(
  transaction: Transaction,
  { messageId: id, position }: Omit<PayloadOf<'unsend'>, 'type'>,
): Promise<void> {
  const { database, record } = transaction;
  const row = await findMessageRow(database, id);
  if (row) {
    if (!row.fromMe && row.type !== 'system') await eraseMessageContent(database, id);
  } else if (position && !(await findKnownMessageIds(database, [id])).has(id)) {
    const placement = getEnvelopePosition({ ...position, senderId: record.partnerId });
    await insertMessages(database, [
      { id, ...placement, fromMe: 0, type: 'text', state: 'unsent' },
    ]);
  }
}

/** The server checks no window for this list, so it applies only when a notice may be lost. */
export async function applyUnsentMessages(
  transaction: Transaction,
  { messageIds }: PayloadOf<'unsentMessages'>,
): Promise<void> {
  if (!transaction.record.expectsUnsentMessages) return;
  transaction.updateRecord({ expectsUnsentMessages: false });
  for (const messageId of messageIds) await applyUnsend(transaction, { messageId });
}
