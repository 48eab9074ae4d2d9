import type { Transaction } from '../transaction';
import { enqueueItem, enqueuePayload, type OutboxItem } from './outbox';

/** As many ids as fit in one envelope. */
const MAX_REPEATED_UNSEND_COUNT = 2000;

/** Notes an unsend, edit or reaction that the server has acknowledged. Ignores other items. */
export async function recordOwnUpdate(transaction: Transaction, item: OutboxItem): Promise<void> {
  if (item.type !== 'unsend' && item.type !== 'edit' && item.type !== 'reaction') return;
  if ('isRepeat' in item) return;
  await transaction.database
    .replaceInto('ownUpdates')
    .values({ messageId: item.messageId, type: item.type, updatedAt: transaction.now })
    .execute();
}

/** Queues the list of the user's unsends from `startTime` on. */
async function repeatUnsends(transaction: Transaction, startTime: number): Promise<void> {
  const unsends = await transaction.database
    .selectFrom('ownUpdates')
    .select('messageId')
    .where('type', '=', 'unsend')
    .where('updatedAt', '>=', startTime)
    .orderBy('updatedAt', 'desc')
    .limit(MAX_REPEATED_UNSEND_COUNT)
    .execute();
  const messageIds = unsends.map(({ messageId }) => messageId);
  await enqueuePayload(transaction, { type: 'unsentMessages', messageIds });
}

/** Queues the user's edits and reactions from `startTime` on again. */
export async function repeatEditsAndReactions(
  transaction: Transaction,
  startTime: number,
): Promise<void> {
  const updates = await transaction.database
    .selectFrom('ownUpdates')
    .select(['messageId', 'type'])
    .where('updatedAt', '>=', startTime)
    .execute();
  for (const { type, messageId } of updates) {
    if (type !== 'unsend') await enqueueItem(transaction, { type, messageId, isRepeat: true });
  }
}

/**
 * Call when envelopes from `startTime` on may not have reached the partner. Messages among them show
 * as failed. Everything else has no receipt, so it is queued again.
 */
export async function repeatOwnUpdates(transaction: Transaction, startTime: number): Promise<void> {
  transaction.updateRecord({ sentProfile: null });
  await enqueuePayload(transaction, { type: 'timer', ...transaction.record.timer });
  await repeatUnsends(transaction, startTime);
  await repeatEditsAndReactions(transaction, startTime);
}
