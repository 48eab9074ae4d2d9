import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { deriveSessionKey, generateIdentity, verifyIdentity } from './identity';
import { computeSafetyCode } from './safety-code';

function createParticipant(accountId = randomUUID()) {
  return { accountId, key: generateIdentity(accountId) };
}

const alice = createParticipant();
const bob = createParticipant();
const otherKey = generateIdentity(bob.accountId);
const pairId = randomUUID();

describe('verifyIdentity', () => {
  it('accepts a generated identity', () => {
    expect(verifyIdentity(alice)).toBe(true);
  });

  it("rejects another account's key", () => {
    expect(verifyIdentity({ ...alice, key: bob.key })).toBe(false);
  });

  it.each([otherKey.publicKey, 'not base64'])('rejects the replaced public key %#', (publicKey) => {
    expect(verifyIdentity({ ...bob, key: { ...bob.key, publicKey } })).toBe(false);
  });
});

describe('deriveSessionKey', () => {
  it('gives both partners the same key', () => {
    expect(deriveSessionKey(pairId, alice, bob)).toEqual(deriveSessionKey(pairId, bob, alice));
  });

  it('gives the same two people a new key in a new pair', () => {
    const newKey = deriveSessionKey(randomUUID(), alice, bob);
    expect(newKey).not.toEqual(deriveSessionKey(pairId, alice, bob));
  });

  it('refuses a low-order public key', () => {
    const key = { ...bob.key, publicKey: Buffer.alloc(32).toString('base64') };
    expect(() => deriveSessionKey(pairId, alice, { ...bob, key })).toThrow();
  });
});

describe('computeSafetyCode', () => {
  it('is the same on both phones', () => {
    expect(computeSafetyCode(alice, bob)).toEqual(computeSafetyCode(bob, alice));
  });

  it.each(['publicKey', 'signingPublicKey'])('changes with %s', (field) => {
    const key = { ...bob.key, [field]: otherKey[field] };
    expect(computeSafetyCode(alice, { ...bob, key })).not.toEqual(computeSafetyCode(alice, bob));
  });
});
