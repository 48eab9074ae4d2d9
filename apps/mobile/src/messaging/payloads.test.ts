import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { KIND_BY_PAYLOAD_TYPE, parsePayload } from './payloads';

const unsend = { type: 'unsend', messageId: randomUUID() };

describe('parsePayload', () => {
  it('drops the fields of a later app version', () => {
    expect(parsePayload('unsend', { ...unsend, reason: 'typo' })).toEqual(unsend);
  });

  it('refuses an unsend under a kind that has no window check', () => {
    expect(parsePayload('contentUpdate', unsend)).toBeNull();
  });

  it('refuses arbitrary JSON under every known type', () => {
    const typeAndKind = fc.constantFrom(...Object.entries(KIND_BY_PAYLOAD_TYPE));
    const fields = fc.dictionary(fc.constantFrom('messageId', 'body', 'chainId'), fc.jsonValue());
    const property = fc.property(typeAndKind, fields, ([type, kind], arbitraryFields) => {
      expect(parsePayload(kind, { ...arbitraryFields, type })).toBeNull();
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('refuses JSON that is no payload', () => {
    const property = fc.property(fc.jsonValue(), (plaintext) => {
      expect(parsePayload('message', plaintext)).toBeNull();
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
