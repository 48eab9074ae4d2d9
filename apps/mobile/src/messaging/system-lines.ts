import type { SystemEvent } from '../database/message';
import { findKnownMessageIds } from '../database/message-reads';
import { insertMessages } from '../database/message-writes';
import { buildLocalSortKey, QUEUED_SORT_PREFIX } from '../database/sort-key';
import type { Transaction } from './transaction';

export interface SystemLine {
  id: string;
  event: SystemEvent;
  fromMe: boolean;
  /** Defaults to now. */
  sentAt?: number;
  /** Defaults to the position of `sentAt`. */
  sortKey?: string;
}

/** Does nothing when this phone already knows `line.id`. */
export async function insertSystemLine(transaction: Transaction, line: SystemLine): Promise<void> {
  const { database, now } = transaction;
  const { id, sentAt = now, sortKey = buildLocalSortKey(sentAt, id) } = line;
  if ((await findKnownMessageIds(database, [id])).has(id)) return;
  await insertMessages(database, [
    {
      id,
      sortKey,
      sentAt,
      type: 'system',
      state: sortKey.startsWith(QUEUED_SORT_PREFIX) ? 'queued' : 'read',
      fromMe: line.fromMe ? 1 : 0,
      details: JSON.stringify(line.event),
    },
  ]);
}
