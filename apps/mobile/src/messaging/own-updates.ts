import { SERVER_RETENTION_MS } from './message-rules';
import { enqueueItem, enqueuePayload, type OutboxItem } from './outbox';
import type { Transaction } from './transaction';

/** As many ids as fit in one envelope. */
const MAX_REPEATED_UNSEND_COUNT = 2000;

/** Notes an unsend, edit or reaction that the server has acknowledged. Ignores other items. */
export async function recordOwnUpdate(transaction: Transaction, item: OutboxItem): Promise<void> {
  if (item.type !== 'unsend' && item.type !== 'edit' && item.type !== 'reaction') return;
  await transaction.database
    .replaceInto('ownUpdates')
    .values({ messageId: item.messageId, type: item.type, updatedAt: transaction.now })
    .execute();
}

/** Queues the recent updates again: the server deleted those addressed to the partner's old key. */
export async function repeatOwnUpdates(transaction: Transaction): Promise<void> {
  const updates = await transaction.database
    .selectFrom('ownUpdates')
    .select(['messageId', 'type'])
    .where('updatedAt', '>', transaction.now - SERVER_RETENTION_MS)
    .orderBy('updatedAt', 'desc')
    .execute();

  const messageIds = updates
    .filter(({ type }) => type === 'unsend')
    .slice(0, MAX_REPEATED_UNSEND_COUNT)
    .map(({ messageId }) => messageId);
  await enqueuePayload(transaction, { type: 'unsentMessages', messageIds });
  for (const { type, messageId } of updates) {
    if (type !== 'unsend') await enqueueItem(transaction, { type, messageId });
  }
}
