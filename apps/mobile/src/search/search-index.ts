import type { Message } from '../database/message';
import type { Database } from '../database/schema';
import {
  insertSearchTexts,
  listKeysWithLinks,
  listUnindexedMessages,
  loadMessagesByKeys,
  matchTrigrams,
  scanTexts,
  type KeyRange,
} from '../database/search-queries';
import { countCharacters } from '../utils/text';
import { findLinks } from './links';
import { foldText, parseSearchTerms } from './text-folding';

export const RESULT_PAGE_SIZE = 30;
const INDEX_BATCH_SIZE = 500;
const TRIGRAM_LENGTH = 3;
/** Keeps a pasted text within SQLite's limit on expression depth. */
const MAX_TERM_COUNT = 100;

export interface MessagePage {
  /** Newest first. */
  messages: Message[];
  /** Null on the last page. */
  nextCursor: number | null;
}

/** Call inside a transaction. Resolves to whether more messages may be waiting. */
export async function indexNextBatch(database: Database): Promise<boolean> {
  const messages = await listUnindexedMessages(database, INDEX_BATCH_SIZE);
  await insertSearchTexts(
    database,
    messages.map(({ searchKey, body }) => ({
      searchKey,
      text: foldText(body ?? ''),
      hasLink: findLinks(body ?? '').length > 0 ? 1 : 0,
    })),
  );
  return messages.length === INDEX_BATCH_SIZE;
}

function getKeyRange(cursor = Number.MAX_SAFE_INTEGER): KeyRange {
  return { beforeKey: cursor, limit: RESULT_PAGE_SIZE };
}

async function loadPage(database: Database, searchKeys: readonly number[]): Promise<MessagePage> {
  const messages = await loadMessagesByKeys(database, searchKeys);
  return { messages, nextCursor: searchKeys[RESULT_PAGE_SIZE - 1] ?? null };
}

export async function queryMessages(
  database: Database,
  query: string,
  cursor?: number,
): Promise<MessagePage> {
  const terms = parseSearchTerms(query).slice(0, MAX_TERM_COUNT);
  if (terms.length === 0) return { messages: [], nextCursor: null };
  const hasShortTerm = terms.some((term) => countCharacters(term) < TRIGRAM_LENGTH);
  const findKeys = hasShortTerm ? scanTexts : matchTrigrams;
  return loadPage(database, await findKeys(database, terms, getKeyRange(cursor)));
}

export async function queryLinkMessages(database: Database, cursor?: number): Promise<MessagePage> {
  return loadPage(database, await listKeysWithLinks(database, getKeyRange(cursor)));
}
