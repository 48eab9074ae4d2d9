import { expect, test } from 'vitest';
import { getTextDirection } from './text-direction';

test.each([
  ['❤️ 7 أحبك', 'ltr', 'rtl'],
  ['OK שלום', 'rtl', 'ltr'],
  ['7:10 ❤️', 'rtl', 'rtl'],
] as const)('%j in a %s layout is %s', (text, layoutDirection, expected) => {
  expect(getTextDirection(text, layoutDirection)).toBe(expected);
});
