import { expect, test } from 'vitest';
import { buildExcerpt } from './excerpt';
import { parseSearchTerms } from './text-folding';

function formatExcerpt(body: string, query: string) {
  return buildExcerpt(body, parseSearchTerms(query))
    .map(({ text, range }) => (range ? `[${text}]` : text))
    .join('');
}

test.each([
  ['At the Café', 'cafe', 'At the [Café]'],
  ['At the cafe\u0301!', 'cafe', 'At the [cafe\u0301]!'],
  ['Große Straße 5', 'strasse', 'Große [Straße] 5'],
  ['banana', 'ana', 'b[anana]'],
  ['Train\n\non Friday', 'friday train', '[Train] on [Friday]'],
  ['사랑해', '랑', '사[랑]해'],
  ['Us 👩‍❤️‍👨 forever', '❤', 'Us [👩‍❤️‍👨] forever'],
  ['Deal 👍🏽', '👍', 'Deal [👍🏽]'],
])('highlights the original characters of %j for %j', (body, query, expected) => {
  expect(formatExcerpt(body, query)).toBe(expected);
});

test('starts at a word shortly before a distant match', () => {
  expect(formatExcerpt(`${'and so on '.repeat(50)}the key is here`, 'key')).toBe(
    '…so on and so on the [key] is here',
  );
});
