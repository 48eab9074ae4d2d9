import { sql } from 'kysely';
import type { MessageState } from './message';
import type { MessageRow } from './message-reads';
import type { Database } from './schema';

export type ReadRow = Pick<MessageRow, 'envelopeId' | 'sentAt' | 'expireAt'>;

/** Changes the state of the user's messages in `envelopeIds` that are in one of `fromStates`. */
export function changeOwnStates(
  database: Database,
  envelopeIds: readonly string[],
  fromStates: readonly MessageState[],
  state: MessageState,
): Promise<Pick<MessageRow, 'id' | 'envelopeId' | 'sequenceNumber' | 'sortKey'>[]> {
  return (
    database
      .updateTable('messages')
      .set({ state })
      .where('envelopeId', 'in', envelopeIds)
      // The unary plus keeps SQLite on the envelope index instead of the much wider state index.
      .where(sql`+state`, 'in', fromStates)
      .where('fromMe', '=', 1)
      .returning(['id', 'envelopeId', 'sequenceNumber', 'sortKey'])
      .execute()
  );
}

/** Sets `readAt` and starts each timer. A deadline that is already earlier stays. */
export function markMessagesRead(
  database: Database,
  ids: readonly string[],
  readAt: number,
): Promise<ReadRow[]> {
  const deadline = sql`${readAt} + expiresAfterSec * 1000`;
  return database
    .updateTable('messages')
    .set({ state: 'read', readAt, expireAt: sql`min(${deadline}, ifnull(expireAt, ${deadline}))` })
    .where('id', 'in', ids)
    .where('readAt', 'is', null)
    .where('state', '!=', 'unsent')
    .returning(['envelopeId', 'sentAt', 'expireAt'])
    .execute();
}

/** Fails the user's messages that the server took and the partner has not confirmed. */
export async function failUndeliveredMessages(
  database: Database,
  upperBound?: { column: 'sequenceNumber' | 'sentAt'; value: number },
): Promise<void> {
  const query = database
    .updateTable('messages')
    .set({ state: 'failed' })
    .where('state', '=', 'sent')
    .where('type', '!=', 'system');
  await (upperBound ? query.where(upperBound.column, '<', upperBound.value) : query).execute();
}
