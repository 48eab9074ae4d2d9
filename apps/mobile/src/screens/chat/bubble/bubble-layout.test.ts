import { expect, test } from 'vitest';
import { canShareLastLine, getTextDirection } from './bubble-layout';

test.each([
  ['❤️ 7 أحبك', 'ltr', 'rtl'],
  ['OK שלום', 'rtl', 'ltr'],
  ['7:10 ❤️', 'rtl', 'rtl'],
] as const)('%j in a %s layout is %s', (text, layoutDirection, expected) => {
  expect(getTextDirection(text, layoutDirection)).toBe(expected);
});

test('the footer shares a last line in the direction of the layout', () => {
  expect(canShareLastLine('שלום', 'rtl')).toBe(true);
});

test.each(['שלום', 'Hello\nשלום'])('the footer goes below %j in a left-to-right layout', (text) => {
  expect(canShareLastLine(text, 'ltr')).toBe(false);
});
