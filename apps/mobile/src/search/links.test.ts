import { expect, test } from 'vitest';
import { findLinks } from './links';

test.each([
  ['See example.com/lease.', 'https://example.com/lease'],
  ['(http://example.com/a?b=1)', 'http://example.com/a?b=1'],
  ['Write to robin@example.com!', 'mailto:robin@example.com'],
])('finds the link in %j', (text, href) => {
  expect(findLinks(text)).toMatchObject([{ href }]);
});

test.each(['file:///data/app.db', 'ftp://example.com', 'javascript:alert(1)', 'At 7.10'])(
  'finds no link in %j',
  (text) => {
    expect(findLinks(text)).toEqual([]);
  },
);
