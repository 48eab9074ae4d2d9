import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../utils/time';
import { canEditMessage, countExcessCharacters, getUnsendTimeLeftMs } from './message-rules';

const ownMessage = { fromMe: true, type: 'text', state: 'read', sentAt: 0 };

describe('getUnsendTimeLeftMs', () => {
  it.each([
    [90_000, 30_000],
    [180_000, 0],
  ])('after %i ms is %i', (elapsedMs, expected) => {
    expect(getUnsendTimeLeftMs(ownMessage, elapsedMs)).toBe(expected);
  });

  it("is 0 for the partner's message", () => {
    expect(getUnsendTimeLeftMs({ ...ownMessage, fromMe: false }, 0)).toBe(0);
  });

  it('does not run while the message is queued', () => {
    const message = { ...ownMessage, state: 'queued' };
    expect(getUnsendTimeLeftMs(message, 60 * MINUTE_MS)).toBe(2 * MINUTE_MS);
  });
});

describe('canEditMessage', () => {
  it.each([
    [15 * MINUTE_MS, true],
    [15 * MINUTE_MS + 1, false],
  ])('after %i ms is %s', (elapsedMs, expected) => {
    expect(canEditMessage(ownMessage, elapsedMs)).toBe(expected);
  });

  it.each([{ fromMe: false }, { type: 'image' }, { state: 'unsent' }])(
    'is false for %j',
    (fields) => {
      expect(canEditMessage({ ...ownMessage, ...fields }, 0)).toBe(false);
    },
  );
});

describe('countExcessCharacters', () => {
  it('counts an emoji as one character', () => {
    expect(countExcessCharacters('😀'.repeat(4001))).toBe(1);
  });

  it('ignores surrounding white space', () => {
    expect(countExcessCharacters(`${'a'.repeat(4000)}\n`)).toBe(0);
  });
});
