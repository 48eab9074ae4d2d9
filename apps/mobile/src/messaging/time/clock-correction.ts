import { shiftDeadlines } from '../../database/expiry-queries';
import { updateMessage } from '../../database/message-writes';
import { buildLocalSortKey, QUEUED_SORT_PREFIX } from '../../database/sort-key';
import type { Transaction } from '../transaction';

/**
 * Corrects what was stamped while the time estimate ran `stepMs` ahead of `serverTime`. Deadlines
 * keep their remaining time, and rows with no server time leave the future.
 */
export async function correctClockStep(
  transaction: Transaction,
  serverTime: number,
  stepMs: number,
): Promise<void> {
  const { database } = transaction;
  await shiftDeadlines(database, stepMs);

  const rows = await database
    .selectFrom('messages')
    .select(['id', 'sentAt', 'sortKey'])
    .where('sortKey', '>', buildLocalSortKey(serverTime, ''))
    .where('sentAt', '>', serverTime)
    .where('envelopeId', 'is', null)
    .where((eb) => eb('type', '=', 'system').or('state', 'in', ['queued', 'failed']))
    .execute();
  for (const row of rows) {
    const sentAt = row.sentAt - stepMs;
    const isQueued = row.sortKey.startsWith(QUEUED_SORT_PREFIX);
    const sortKey = isQueued ? row.sortKey : buildLocalSortKey(sentAt, row.id);
    await updateMessage(database, row.id, { sentAt, sortKey });
  }
}
