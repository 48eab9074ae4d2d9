import { MINUTE_MS } from '../utils/time';

/** Exceeds every `rowId`, and keeps a key a safe JavaScript integer until the year 2097. */
const ROW_ID_RANGE = 2 ** 27;

/**
 * A search key is a message's minute followed by its `rowId`. FTS5 can only order by key, and
 * `rowId` alone is not chronological once an older history has been restored.
 */
export function buildSearchKeySql(table: 'old' | 'new' | 'messages'): string {
  return `(${table}.sentAt / ${MINUTE_MS} * ${ROW_ID_RANGE} + ${table}.rowId)`;
}

export function getMessageRowId(searchKey: number): number {
  return searchKey % ROW_ID_RANGE;
}
