import { listStoredRows } from '../database/history-queries';
import { findKnownMessageIds, type MessageRow } from '../database/message-reads';
import {
  insertAttachment,
  insertMessages,
  type NewMessageRow,
  updateMessage,
} from '../database/message-writes';
import type { Database } from '../database/schema';
import { hasContent } from '../messaging/message-rules';
import type { Transaction } from '../messaging/transaction';
import type { HistoryEntry } from './history-entries';

function convertToRow({ attachment, systemEvent, ...entry }: HistoryEntry): NewMessageRow {
  return { ...entry, fromMe: entry.fromMe ? 1 : 0, details: JSON.stringify(systemEvent) };
}

/** Adds the edit, reactions and receipt that this phone missed. Never rewrites the user's text. */
async function mergeEntry(database: Database, row: MessageRow, entry: HistoryEntry): Promise<void> {
  if (!hasContent(row)) return;
  const { body, editedAt = 0, partnerReaction = null } = entry;
  if (!row.fromMe && editedAt > (row.editedAt ?? 0)) {
    await updateMessage(database, row.id, { body, editedAt });
  }
  if (row.state === 'failed') await updateMessage(database, row.id, { state: entry.state });
  const ownReaction = row.ownReaction ?? entry.ownReaction ?? null;
  if (ownReaction !== row.ownReaction || partnerReaction !== row.partnerReaction) {
    await updateMessage(database, row.id, { ownReaction, partnerReaction });
  }
}

/** Stores the entries that this phone neither holds nor has deleted. `entries` is newest first. */
export async function importEntries(
  transaction: Transaction,
  entries: readonly HistoryEntry[],
): Promise<void> {
  const { database, record } = transaction;
  const entryById = new Map(entries.map((entry) => [entry.id, entry]));
  const knownIds = await findKnownMessageIds(database, [...entryById.keys()]);
  const newEntries = entries.filter(({ id }) => !knownIds.has(id));

  await insertMessages(database, newEntries.map(convertToRow));
  for (const { id, attachment } of newEntries) {
    if (attachment) await insertAttachment(database, id, attachment, 'unavailable');
  }
  for (const row of await listStoredRows(database, [...knownIds])) {
    const entry = entryById.get(row.id);
    if (entry) await mergeEntry(database, row, entry);
  }

  // A video that was never opened on the old phone must not put the unread divider years back.
  const newestRead = newEntries.find(({ fromMe, state }) => !fromMe && state === 'read');
  if (newestRead && newestRead.sortKey > record.lastSeenSortKey) {
    transaction.updateRecord({ lastSeenSortKey: newestRead.sortKey });
  }
}
