import { sql } from 'kysely';
import { type AttachmentMessage, loadAttachmentMessages } from './attachment-queries';
import { findMessageRow } from './message-reads';
import type { Database } from './schema';
import { END_SORT_KEY } from './sort-key';

export type AlbumKind = 'media' | 'files';

export interface AlbumEntry {
  id: string;
  sortKey: string;
  sentAt: number;
}

/** SQLite uses a partial index only for a query that repeats the index's condition literally. */
const INDEX_CONDITIONS = {
  media: sql<boolean>`type in ('image', 'video') and isUnsending = 0`,
  files: sql<boolean>`type = 'file' and isUnsending = 0`,
};

/** Returns up to `limit` entries beyond `sortKey`, nearest first. */
function listAlbumEntries(
  database: Database,
  kind: AlbumKind,
  { operator, sortKey, limit }: { operator: '<' | '>'; sortKey: string; limit: number },
): Promise<AlbumEntry[]> {
  return database
    .selectFrom('messages')
    .select(['id', 'sortKey', 'sentAt'])
    .where(INDEX_CONDITIONS[kind])
    .where('sortKey', operator, sortKey)
    .orderBy('sortKey', operator === '>' ? 'asc' : 'desc')
    .limit(limit)
    .execute();
}

export function listNewestEntries(
  database: Database,
  kind: AlbumKind,
  limit: number,
): Promise<AlbumEntry[]> {
  return listAlbumEntries(database, kind, { operator: '<', sortKey: END_SORT_KEY, limit });
}

/** Returns the photo or video `id` and its two neighbours, as far as they exist. */
export async function loadMediaAround(
  database: Database,
  id: string,
): Promise<AttachmentMessage[]> {
  const row = await findMessageRow(database, id);
  if (!row) return [];
  const range = { sortKey: row.sortKey, limit: 1 };
  const older = await listAlbumEntries(database, 'media', { ...range, operator: '<' });
  const newer = await listAlbumEntries(database, 'media', { ...range, operator: '>' });
  const ids = [...older, row, ...newer].map((entry) => entry.id);
  return loadAttachmentMessages(database, ids);
}
