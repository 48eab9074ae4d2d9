import { describe, expect, test } from 'vitest';
import type { Message } from '../../../database/message';
import { HOUR_MS } from '../../../utils/time';
import { buildListItems } from './list-items';

const NOON = new Date(2027, 1, 8, 12).getTime();
const MIDNIGHT = new Date(2027, 1, 9).getTime();

function buildMessages(...overrides: Partial<Message>[]) {
  return overrides.map(
    (fields, index) =>
      ({
        sortKey: String(index + 1),
        fromMe: false,
        type: 'text',
        sentAt: NOON,
        ...fields,
      }) as Message,
  );
}

describe('runs', () => {
  test.each<[string, Partial<Message>, boolean]>([
    ['the same sender continues', {}, false],
    ['another sender ends', { fromMe: true }, true],
    ['a system line ends', { type: 'system' }, true],
    ['a long pause ends', { sentAt: NOON + HOUR_MS }, true],
  ])('%s a run', (_name, next, expected) => {
    const items = buildListItems(buildMessages({}, next), false, null);
    expect(items.map(({ endsRun }) => endsRun)).toEqual([expected, true]);
  });

  test('the unread divider ends a run', () => {
    expect(buildListItems(buildMessages({}, {}), false, '2')[0].endsRun).toBe(true);
  });
});

describe('day separators', () => {
  test('a day starts with the history and at local midnight', () => {
    const messages = buildMessages({}, { sentAt: MIDNIGHT - 1 }, { sentAt: MIDNIGHT });
    expect(buildListItems(messages, false, null).map(({ startsDay }) => startsDay)).toEqual([
      true,
      false,
      true,
    ]);
  });

  test('no day starts at the edge of a page', () => {
    expect(buildListItems(buildMessages({}), true, null)[0].startsDay).toBe(false);
  });
});

describe('unread divider', () => {
  test('moves to the next incoming message when its own is deleted', () => {
    const messages = buildMessages({}, {}, { fromMe: true }, {}).filter(
      ({ sortKey }) => sortKey !== '2',
    );
    expect(buildListItems(messages, false, '2').map(({ startsUnread }) => startsUnread)).toEqual([
      false,
      false,
      true,
    ]);
  });

  test('is absent when it lies in an older page', () => {
    expect(buildListItems(buildMessages({}), true, '0')[0].startsUnread).toBe(false);
  });
});
