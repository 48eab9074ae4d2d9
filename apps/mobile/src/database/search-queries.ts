import { sql } from 'kysely';
import type { Message } from './message';
import { loadMessages } from './message-reads';
import type { Database } from './schema';
import { buildSearchKeySql, getMessageRowId } from './search-key';
import type { SearchTextTable } from './search-schema';

/** Selects up to `limit` search keys below `beforeKey`, newest first. */
export interface KeyRange {
  beforeKey: number;
  limit: number;
}

export function listUnindexedMessages(
  database: Database,
  limit: number,
): Promise<{ searchKey: number; body: string | null }[]> {
  const rowIds = database.selectFrom('unindexedMessages').select('messageRowId').limit(limit);
  return (
    database
      .selectFrom('messages')
      .select(['body', sql.raw<number>(buildSearchKeySql('messages')).as('searchKey')])
      .where('rowId', 'in', rowIds)
      // FTS5 writes a new segment whenever a key is lower than the previous one.
      .orderBy('searchKey')
      .execute()
  );
}

export async function insertSearchTexts(
  database: Database,
  rows: readonly SearchTextTable[],
): Promise<void> {
  if (rows.length === 0) return;
  const indexRows = rows.map(({ searchKey, text }) => ({ rowid: searchKey, text }));
  const rowIds = rows.map(({ searchKey }) => getMessageRowId(searchKey));
  await database.insertInto('searchTexts').values(rows).execute();
  await database.insertInto('searchTrigrams').values(indexRows).execute();
  await database.deleteFrom('unindexedMessages').where('messageRowId', 'in', rowIds).execute();
}

/** Call before deleting every message: the triggers would take minutes to do this row by row. */
export async function clearSearchIndex(database: Database): Promise<void> {
  await sql`insert into searchTrigrams (searchTrigrams) values ('delete-all')`.execute(database);
  await database.deleteFrom('searchTexts').execute();
}

/** Finds the texts that contain all `terms`, each of which has at least three characters. */
export async function matchTrigrams(
  database: Database,
  terms: readonly string[],
  { beforeKey, limit }: KeyRange,
): Promise<number[]> {
  // Inside an FTS5 string, only the double quote is syntax.
  const phrases = terms.map((term) => `"${term.replaceAll('"', '""')}"`);
  const rows = await database
    .selectFrom('searchTrigrams')
    .select('rowid')
    .where('text', 'match', phrases.join(' '))
    .where('rowid', '<', beforeKey)
    .orderBy('rowid', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) => row.rowid);
}

/** Finds the texts that contain all `terms`, of any length, by reading from the newest on. */
export async function scanTexts(
  database: Database,
  terms: readonly string[],
  { beforeKey, limit }: KeyRange,
): Promise<number[]> {
  const rows = await database
    .selectFrom('searchTexts')
    .select('searchKey')
    .where((builder) => builder.and(terms.map((term) => sql<boolean>`instr(text, ${term})`)))
    .where('searchKey', '<', beforeKey)
    .orderBy('searchKey', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) => row.searchKey);
}

export async function listKeysWithLinks(
  database: Database,
  { beforeKey, limit }: KeyRange,
): Promise<number[]> {
  const rows = await database
    .selectFrom('searchTexts')
    .select('searchKey')
    // A literal lets SQLite choose the partial index.
    .where('hasLink', '=', sql.lit(1 as const))
    .where('searchKey', '<', beforeKey)
    .orderBy('searchKey', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) => row.searchKey);
}

/** Returns the messages newest first. */
export async function loadMessagesByKeys(
  database: Database,
  searchKeys: readonly number[],
): Promise<Message[]> {
  const rows = await database
    .selectFrom('messages')
    .select('id')
    .where('rowId', 'in', searchKeys.map(getMessageRowId))
    .execute();
  const ids = rows.map((row) => row.id);
  return (await loadMessages(database, ids)).reverse();
}
