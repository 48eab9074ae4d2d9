import type { MessageRow } from './message-reads';
import type { Database } from './schema';

export type MessagePosition = Pick<MessageRow, 'id' | 'sortKey'>;

/** Returns up to `limit` positions beyond `sortKey`, nearest first. */
export function listPositions(
  database: Database,
  operator: '<' | '>=',
  sortKey: string,
  limit: number,
): Promise<MessagePosition[]> {
  return database
    .selectFrom('messages')
    .select(['id', 'sortKey'])
    .where('sortKey', operator, sortKey)
    .orderBy('sortKey', operator === '>=' ? 'asc' : 'desc')
    .limit(limit)
    .execute();
}

export interface UnreadSummary {
  count: number;
  firstSortKey: string | null;
}

/** Summarizes the partner's unread messages after `lastSeenSortKey`. */
export function summarizeUnread(
  database: Database,
  lastSeenSortKey: string,
): Promise<UnreadSummary> {
  return database
    .selectFrom('messages')
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.min<string | null>('sortKey').as('firstSortKey'),
    ])
    .where('state', '=', 'delivered')
    .where('fromMe', '=', 0)
    .where('sortKey', '>', lastSeenSortKey)
    .executeTakeFirstOrThrow();
}
