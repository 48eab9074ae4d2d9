import { beforeEach, describe, expect, test } from 'vitest';
import { MemoryDatabaseStorage } from '../../test/support/fakes/memory-database-storage';
import { initializeDatabase } from '../database/connection';
import {
  deleteConversationData,
  deleteMessage,
  eraseMessageContent,
  insertMessages,
  updateMessage,
} from '../database/message-writes';
import type { Database } from '../database/schema';
import { buildLocalSortKey } from '../database/sort-key';
import { DAY_MS, MINUTE_MS } from '../utils/time';
import { indexNextBatch, queryLinkMessages, queryMessages, RESULT_PAGE_SIZE } from './search-index';

const START_TIME = Date.UTC(2027, 0, 1);

let storage: MemoryDatabaseStorage;
let database: Database;
let messageCount: number;

beforeEach(async () => {
  storage = new MemoryDatabaseStorage();
  database = await initializeDatabase(await storage.openDatabase('test', ''));
  messageCount = 0;
  return () => database.destroy();
});

async function storeMessage(body: string, sentAt = START_TIME + messageCount * 1000) {
  const id = `message-${messageCount++}`;
  const sortKey = buildLocalSortKey(sentAt, id);
  await insertMessages(database, [
    { id, body, sentAt, sortKey, type: 'text', state: 'read', fromMe: 1 },
  ]);
  return id;
}

async function findBodies(query: string) {
  await indexNextBatch(database);
  return (await queryMessages(database, query)).messages.map(({ body }) => body);
}

describe('matching', () => {
  test.each([
    ['Meet me at the Café', 'CAFE'],
    ['Meet me at the cafe', 'cafe\u0301'],
    ['Große Straße', 'STRASSE'],
    ['İstanbul’da', "istanbul'da"],
    ['Łódź', 'lodz'],
    ['Đà Nẵng', 'da nang'],
    ['ΟΔΌΣ', 'οδος'],
    ['Ещё раз', 'еще'],
    ['أُحِبُّكَ', 'احبك'],
    ['שָׁלוֹם', 'שלום'],
    ['我爱你', '爱'],
    ['明日東京で会おう', '東京'],
    ['ｶﾞｲﾄﾞ', 'ガイド'],
    ['사랑해', '랑'],
    ['मुझे तुमसे प्यार है', 'प्यार'],
    ['Room ٤٢', '42'],
    ['Goodnight ❤️', '❤'],
    ['Deal 👍🏽', '👍'],
    ['ok', 'k'],
    ['Train gets in on\nFriday', '  friday   train '],
  ])('finds %j by %j', async (body, query) => {
    await storeMessage(body);
    await storeMessage('Something else');
    expect(await findBodies(query)).toEqual([body]);
  });

  test.each(['', '   ', '\u0301', 'train bus', 'niart'])('finds nothing for %j', async (query) => {
    await storeMessage('The train is late');
    expect(await findBodies(query)).toEqual([]);
  });

  test('keeps marks that change the letter', async () => {
    await storeMessage('काम');
    expect(await findBodies('कम')).toEqual([]);
  });

  test.each([
    '"',
    '"""',
    'cat*',
    'text:cat',
    '(cat',
    '^cat',
    '-cat',
    'cat NOT dog',
    '%',
    'c_t',
    "'",
    '\\',
  ])('treats %j as text', async (query) => {
    await storeMessage('cat');
    await storeMessage(`typed ${query}`);
    expect(await findBodies(query)).toEqual([`typed ${query}`]);
  });

  test('accepts a null character in the query', async () => {
    await storeMessage('black cat');
    expect(await findBodies('black\0cat')).toEqual(['black cat']);
  });

  test('accepts a query of 2,000 words', async () => {
    await storeMessage('1 2 3');
    expect(await findBodies([...Array(2000).keys()].join(' '))).toEqual([]);
  });
});

describe.each(['note', 'n'])('results for %j', (query) => {
  test('are newest first when an older history was stored later', async () => {
    await storeMessage('new note');
    await storeMessage('old note', START_TIME - DAY_MS);
    expect(await findBodies(query)).toEqual(['new note', 'old note']);
  });

  test('continue on the next page without a gap or a repeat', async () => {
    const ids = [];
    for (let index = 0; index < RESULT_PAGE_SIZE + 5; index++) ids.push(await storeMessage('note'));
    await indexNextBatch(database);

    const first = await queryMessages(database, query);
    const second = await queryMessages(database, query, Number(first.nextCursor));

    expect([...first.messages, ...second.messages].map(({ id }) => id)).toEqual(ids.reverse());
    expect(second.nextCursor).toBeNull();
  });
});

describe.each<[string, (id: string) => Promise<void>]>([
  ['an unsend', (id) => eraseMessageContent(database, id)],
  ['a deletion', (id) => deleteMessage(database, id)],
  ['an edit', (id) => updateMessage(database, id, { body: 'Replacement' })],
  ['unpairing', () => deleteConversationData(database)],
])('after %s', (_name, removeText) => {
  beforeEach(async () => {
    for (let index = 0; index < 50; index++) await storeMessage(`Filler number ${index}`);
    const id = await storeMessage('Zyzzyva');
    await indexNextBatch(database);
    await removeText(id);
  });

  test.each(['zyzzyva', 'zy'])('%j finds nothing', async (query) => {
    expect(await findBodies(query)).toEqual([]);
  });

  test('no fragment of the text remains in the database file', async () => {
    expect(
      (await storage.readBytes()).toString('latin1').match(/zyz|yzz|zzy|zyv|yva/gi),
    ).toBeNull();
  });
});

test('finds the new text of an edited message', async () => {
  const id = await storeMessage('Friday');
  await indexNextBatch(database);
  await updateMessage(database, id, { body: 'Saturday' });
  expect(await findBodies('day')).toEqual(['Saturday']);
});

test('hides a message only while its unsend is pending', async () => {
  const id = await storeMessage('Surprise');
  await indexNextBatch(database);

  await updateMessage(database, id, { isUnsending: 1 });
  expect(await findBodies('surprise')).toEqual([]);

  await updateMessage(database, id, { isUnsending: 0 });
  expect(await findBodies('surprise')).toEqual(['Surprise']);
});

test('removes a queued message whose time changed after it was indexed', async () => {
  const id = await storeMessage('Zyzzyva');
  await indexNextBatch(database);
  await updateMessage(database, id, { sentAt: START_TIME + 5 * MINUTE_MS });
  await eraseMessageContent(database, id);
  expect(await findBodies('zyzzyva')).toEqual([]);
});

test('lists only the messages with links', async () => {
  await storeMessage('See example.com');
  await storeMessage('No link. Really.');
  await indexNextBatch(database);
  expect((await queryLinkMessages(database)).messages).toMatchObject([{ body: 'See example.com' }]);
});
