import { describe, expect, it } from 'vitest';
import vectors from '../test-vectors.json';
import { decodeBase64, encodeBase64 } from './bytes';
import { advanceChain, startReceivingChain } from './chain';
import { decryptEnvelope } from './envelope';
import { deriveSessionKey, verifyIdentity } from './identity';
import { computeSafetyCode } from './safety-code';

const { pairId, sender, recipient, chain, message } = vectors;
const firstChain = {
  chainId: chain.chainId,
  chainKey: chain.firstChainKey,
  sequenceNumber: chain.acceptSequenceNumber,
};

describe('the published test vectors', () => {
  it('match the device key signature', () => {
    expect(verifyIdentity(sender)).toBe(true);
  });

  it('match the session key', () => {
    expect(encodeBase64(deriveSessionKey(pairId, sender, recipient))).toBe(vectors.sessionKey);
  });

  it('match the safety code', () => {
    expect(computeSafetyCode(sender, recipient).join(' ')).toBe(vectors.safetyCode);
  });

  it('match the first chain key', () => {
    const origin = {
      sessionKey: decodeBase64(vectors.sessionKey),
      senderId: sender.accountId,
      chainId: chain.chainId,
      sequenceNumber: chain.acceptSequenceNumber,
    };
    expect(startReceivingChain(chain.kemPrivateKey, chain.kemCiphertext, origin)).toEqual(
      firstChain,
    );
  });

  it.each(chain.steps)('match the keys of sequence number $sequenceNumber', (expected) => {
    const step = advanceChain(firstChain, expected.sequenceNumber);
    expect(encodeBase64(step.messageKey)).toBe(expected.messageKey);
    expect(step.chain.chainKey).toBe(expected.nextChainKey);
  });

  it('match the envelope', () => {
    const messageKey = decodeBase64(chain.steps[0].messageKey);
    expect(decryptEnvelope(message.envelope, messageKey)).toEqual(message.payload);
  });
});
