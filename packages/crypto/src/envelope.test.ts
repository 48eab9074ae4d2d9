import { randomBytes, randomUUID } from 'node:crypto';
import fc from 'fast-check';
import sodium from 'libsodium-wrappers';
import { describe, expect, it } from 'vitest';
import vectors from '../test-vectors.json';
import { decodeBase64, encodeBase64 } from './bytes';
import { decryptEnvelope, encryptEnvelope, readChainId } from './envelope';

const key = randomBytes(32);
const { envelope: metadata, associatedData } = vectors.message;

function createEnvelope(body = 'hello') {
  return { ...metadata, ...encryptEnvelope(metadata, { body }, { chainId: 1, key }) };
}

describe('encryptEnvelope', () => {
  it('produces an envelope that libsodium opens', async () => {
    await sodium.ready;
    const { ciphertext, nonce } = createEnvelope('Grüße 💌');

    const plaintext = sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
      null,
      decodeBase64(ciphertext).subarray(5),
      decodeBase64(associatedData),
      decodeBase64(nonce),
      key,
      'text',
    );

    expect(JSON.parse(plaintext)).toEqual({ body: 'Grüße 💌' });
  });

  it('hides the length of short texts', () => {
    expect(createEnvelope('no').ciphertext).toHaveLength(
      createEnvelope('yes, always').ciphertext.length,
    );
  });

  it('uses a new nonce each time', () => {
    expect(createEnvelope().nonce).not.toBe(createEnvelope().nonce);
  });
});

describe('decryptEnvelope', () => {
  it('returns any text unchanged, also with an unpaired surrogate', () => {
    const property = fc.property(fc.string({ unit: 'binary' }), (body) => {
      expect(decryptEnvelope(createEnvelope(body), key)).toEqual({ body });
    });
    fc.assert(property, { seed: 1, examples: [['\ud83d']] });
  });

  it('rejects a change to any byte of the ciphertext', () => {
    const envelope = createEnvelope();
    const bytes = decodeBase64(envelope.ciphertext);
    for (const [index, byte] of bytes.entries()) {
      const ciphertext = encodeBase64(Uint8Array.from(bytes).fill(byte ^ 1, index, index + 1));
      expect(decryptEnvelope({ ...envelope, ciphertext }, key)).toBeNull();
    }
  });

  it.each([
    ['id', randomUUID()],
    ['pairId', randomUUID()],
    ['senderId', randomUUID()],
    ['senderKeyId', 1],
    ['recipientKeyId', 1],
    ['sequenceNumber', metadata.sequenceNumber + 1],
    ['sequenceNumber', metadata.sequenceNumber + 2 ** 32],
    ['kind', 'unsend'],
    ['nonce', 'not base64'],
  ])('rejects a changed %s', (field, value) => {
    expect(decryptEnvelope({ ...createEnvelope(), [field]: value }, key)).toBeNull();
  });
});

describe('readChainId', () => {
  it('reads the id from the header', () => {
    expect(readChainId(createEnvelope())).toBe(1);
  });

  it.each(['', 'AQ==', '!!!!!!!!', 'AgAAAAAA'])('returns null for the header %j', (ciphertext) => {
    expect(readChainId({ nonce: '', ciphertext })).toBeNull();
  });
});
