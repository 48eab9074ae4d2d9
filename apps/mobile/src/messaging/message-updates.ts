import { findMessageRow } from '../database/message-reads';
import { updateMessage } from '../database/message-writes';
import { canEditMessage, hasContent } from './message-rules';
import type { PayloadOf } from './payloads';
import { enqueueItem } from './sending/outbox';
import type { Transaction } from './transaction';

/** Returns false when the message can no longer be edited. */
export async function editOwnMessage(
  transaction: Transaction,
  messageId: string,
  body: string,
): Promise<boolean> {
  const { database, now } = transaction;
  const row = await findMessageRow(database, messageId);
  if (!row || !canEditMessage(row, now)) return false;
  if (row.body === body) return true;
  await updateMessage(database, messageId, { body, editedAt: now });
  await enqueueItem(transaction, { type: 'edit', messageId });
  return true;
}

export async function applyEdit(
  { database }: Transaction,
  { messageId, body, editedAt }: PayloadOf<'edit'>,
): Promise<void> {
  const row = await findMessageRow(database, messageId);
  if (!row || row.fromMe || row.type !== 'text' || !hasContent(row)) return;
  await updateMessage(database, messageId, { body, editedAt: Date.parse(editedAt) });
}

export async function setOwnReaction(
  transaction: Transaction,
  messageId: string,
  emoji: string | null,
): Promise<void> {
  const row = await findMessageRow(transaction.database, messageId);
  if (!row || !hasContent(row) || row.ownReaction === emoji) return;
  await updateMessage(transaction.database, messageId, { ownReaction: emoji });
  await enqueueItem(transaction, { type: 'reaction', messageId });
}

export async function applyReaction(
  { database }: Transaction,
  { messageId, emoji }: PayloadOf<'reaction'>,
): Promise<void> {
  const row = await findMessageRow(database, messageId);
  if (row && hasContent(row)) await updateMessage(database, messageId, { partnerReaction: emoji });
}
