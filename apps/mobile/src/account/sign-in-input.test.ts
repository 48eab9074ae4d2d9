import { describe, expect, it } from 'vitest';
import { normalizeSignInCode, parseEmail } from './sign-in-input';

describe('parseEmail', () => {
  it.each([
    ' Sam@Example.COM\n',
    'sam@example. com',
    'sam@example.com.',
    'mailto:sam@example.com',
    'Sam Lee <sam@example.com>',
    'ｓａｍ＠ｅｘａｍｐｌｅ。ｃｏｍ',
    '\u202asam@example.com\u202c\u00a0',
  ])('reads %j as the clean address', (input) => {
    expect(parseEmail(input)).toBe('sam@example.com');
  });

  it.each(['sam+two@mail.example.co.uk', 'sam@bücher.example'])('keeps %j', (email) => {
    expect(parseEmail(email)).toBe(email);
  });

  it.each(['', 'sam', 'sam@example', 'sam lee@example.com', 'a@example.com, b@example.com'])(
    'rejects %j',
    (input) => {
      expect(parseEmail(input)).toBeNull();
    },
  );
});

describe('normalizeSignInCode', () => {
  it.each([
    ' 482 917 ',
    '482-917',
    '４８２９１７',
    '٤٨٢٩١٧',
    '۴۸۲۹۱۷',
    '४८२९१७',
    'Valid for 10 minutes: 482917.',
  ])('reads %j as the clean code', (input) => {
    expect(normalizeSignInCode(input)).toBe('482917');
  });

  it('keeps a partly typed code', () => {
    expect(normalizeSignInCode('48')).toBe('48');
  });
});
