import { randomBytes, randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  advanceChain,
  generateKemKeyPair,
  MAX_CHAIN_STEPS,
  startReceivingChain,
  startSendingChain,
} from './chain';

const origin = {
  sessionKey: randomBytes(32),
  senderId: randomUUID(),
  chainId: 1,
  sequenceNumber: 7,
};
const keyPair = generateKemKeyPair();
const { chain, kemCiphertext } = startSendingChain(keyPair.publicKey, origin);

describe('starting a chain', () => {
  it('gives the sender and the recipient the same chain', () => {
    expect(startReceivingChain(keyPair.privateKey, kemCiphertext, origin)).toEqual(chain);
  });

  it('needs the offered private key', () => {
    const { privateKey } = generateKemKeyPair();
    expect(startReceivingChain(privateKey, kemCiphertext, origin)).not.toEqual(chain);
  });

  it('needs the session key', () => {
    const otherOrigin = { ...origin, sessionKey: randomBytes(32) };
    expect(startReceivingChain(keyPair.privateKey, kemCiphertext, otherOrigin)).not.toEqual(chain);
  });
});

describe('advanceChain', () => {
  it('reaches the same key across a gap as through an intermediate step', () => {
    const stepCount = fc.integer({ min: 1, max: 50 });
    const property = fc.property(stepCount, stepCount, (firstCount, secondCount) => {
      const intermediate = advanceChain(chain, chain.sequenceNumber + firstCount).chain;
      const target = intermediate.sequenceNumber + secondCount;
      expect(advanceChain(intermediate, target)).toEqual(advanceChain(chain, target));
    });
    fc.assert(property, { seed: 1 });
  });

  it('has no key for a consumed sequence number', () => {
    expect(advanceChain(advanceChain(chain, 8).chain, 8)).toBeNull();
  });

  it('refuses a sequence number beyond the step limit', () => {
    expect(advanceChain(chain, chain.sequenceNumber + MAX_CHAIN_STEPS + 1)).toBeNull();
  });
});
