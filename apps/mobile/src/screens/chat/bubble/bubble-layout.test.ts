import { expect, test } from 'vitest';
import { canShareLastLine } from './bubble-layout';

test('the footer shares a last line in the direction of the layout', () => {
  expect(canShareLastLine('שלום', 'rtl')).toBe(true);
});

test.each(['שלום', 'Hello\nשלום'])('the footer goes below %j in a left-to-right layout', (text) => {
  expect(canShareLastLine(text, 'ltr')).toBe(false);
});
