import { MINUTE_MS } from '../utils/time';

/** Exceeds every `rowId`. */
const ROW_ID_RANGE = 2 ** 27;
/** In the year 2097. It keeps a key a safe JavaScript integer, whatever time a sender claims. */
const MAX_MINUTE = 2 ** 26 - 1;

/**
 * A search key is a message's minute followed by its `rowId`. FTS5 can only order by key, and
 * `rowId` alone is not chronological once an older history has been restored.
 */
export function buildSearchKeySql(table: 'old' | 'new' | 'messages'): string {
  const minute = `min(max(${table}.sentAt / ${MINUTE_MS}, 0), ${MAX_MINUTE})`;
  return `(${minute} * ${ROW_ID_RANGE} + ${table}.rowId)`;
}

export function getMessageRowId(searchKey: number): number {
  return searchKey % ROW_ID_RANGE;
}
