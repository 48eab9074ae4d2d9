import { type Expression, type ExpressionBuilder, sql, type SqlBool } from 'kysely';
import { ATTACHMENT_TYPES } from './message';
import type { MessageRow } from './message-reads';
import type { Database, Schema } from './schema';
import type { MessagePosition } from './timeline-queries';

export type TransferableRow = MessageRow & { descriptor: string | null };

export interface HistorySize {
  messageCount: number;
  textByteCount: number;
  fileCount: number;
  fileByteCount: number;
}

/** Matches what both people have seen and may keep: nothing timed, removed or undelivered. */
function isTransferable(eb: ExpressionBuilder<Schema, 'messages'>): Expression<SqlBool> {
  // The unary plus keeps SQLite on the sort key index instead of the state index.
  const state = sql`+state`;
  const isDeliveredContent = eb('type', 'in', ['text', ...ATTACHMENT_TYPES]).and(state, 'in', [
    'delivered',
    'read',
  ]);
  const isSharedLine = eb('type', '=', 'system')
    .and(state, 'in', ['sent', 'read'])
    .and(sql`details ->> 'type'`, '!=', 'keyChanged');
  return eb('expiresAfterSec', 'is', null)
    .and('isUnsending', '=', 0)
    .and(eb.or([isDeliveredContent, isSharedLine]));
}

export function measureHistory(database: Database): Promise<HistorySize> {
  return database
    .selectFrom('messages')
    .where(isTransferable)
    .leftJoin('attachments', (join) =>
      join.onRef('messageId', '=', 'id').on('transferState', '=', 'complete'),
    )
    .select(({ fn }) => [
      fn.countAll<number>().as('messageCount'),
      sql<number>`total(octet_length(body))`.as('textByteCount'),
      fn.count<number>('messageId').as('fileCount'),
      sql<number>`total(descriptor ->> 'size')`.as('fileByteCount'),
    ])
    .executeTakeFirstOrThrow();
}

/** Returns up to `limit` rows before `sortKey`, newest first. */
export function listTransferableRows(
  database: Database,
  sortKey: string,
  limit: number,
): Promise<TransferableRow[]> {
  return database
    .selectFrom('messages')
    .where(isTransferable)
    .where('sortKey', '<', sortKey)
    .leftJoin('attachments', 'messageId', 'id')
    .selectAll('messages')
    .select('descriptor')
    .orderBy('sortKey', 'desc')
    .limit(limit)
    .execute();
}

export async function hasTransferableFile(database: Database, messageId: string): Promise<boolean> {
  const row = await database
    .selectFrom('messages')
    .where(isTransferable)
    .where('id', '=', messageId)
    .innerJoin('attachments', 'messageId', 'id')
    .where('transferState', '=', 'complete')
    .select('id')
    .executeTakeFirst();
  return row !== undefined;
}

export async function countMissingFiles(database: Database): Promise<number> {
  const { count } = await database
    .selectFrom('attachments')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('transferState', '=', 'unavailable')
    .executeTakeFirstOrThrow();
  return count;
}

/** Returns the newest message before `sortKey` whose file is not on this phone or the server. */
export function findMissingFile(
  database: Database,
  sortKey: string,
): Promise<MessagePosition | undefined> {
  return database
    .selectFrom('messages')
    .innerJoin('attachments', 'messageId', 'id')
    .select(['id', 'sortKey'])
    .where('sortKey', '<', sortKey)
    .where(sql`+transferState`, '=', 'unavailable')
    .orderBy('sortKey', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export function listStoredRows(database: Database, ids: readonly string[]): Promise<MessageRow[]> {
  return database.selectFrom('messages').selectAll().where('id', 'in', ids).execute();
}
