import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import fc from 'fast-check';
import sodium from 'libsodium-wrappers';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  CHUNK_LENGTH,
  createNativeChunkCipher,
  decryptChunk,
  encryptChunk,
  generateFileSecret,
  getBlobLength,
  getPaddedLength,
  listChunks,
} from './attachment';

const SEEDED = { seed: 4 };
const cipher = createNativeChunkCipher({ createCipheriv, createDecipheriv });
const fileSizes = fc.nat(100_000_000);

function generateBytes(length: number) {
  return fc.uint8Array({ minLength: length, maxLength: length });
}

beforeAll(() => sodium.ready);

describe('the native chunk cipher', () => {
  const inputs = [generateBytes(32), generateBytes(24), fc.uint8Array({ size: 'large' })] as const;

  test('encrypts as libsodium does', () => {
    const property = fc.property(...inputs, (key, nonce, plaintext) => {
      expect(cipher.encrypt(key, nonce, plaintext)).toEqual(
        sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(plaintext, null, null, nonce, key),
      );
    });
    fc.assert(property, SEEDED);
  });

  test('decrypts what libsodium encrypted', () => {
    const property = fc.property(...inputs, (key, nonce, plaintext) => {
      const ciphertext = sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(
        plaintext,
        null,
        null,
        nonce,
        key,
      );
      expect(Uint8Array.from(cipher.decrypt(key, nonce, ciphertext))).toEqual(plaintext);
    });
    fc.assert(property, SEEDED);
  });

  test('checks the tag of an empty plaintext', () => {
    expect(() => cipher.decrypt(randomBytes(32), randomBytes(24), randomBytes(16))).toThrow();
  });
});

describe('padding', () => {
  test.each([
    [0, 4096],
    [4096, 4096],
    [4097, 4352],
    [1_000_000, 1_015_808],
    [100_000_000, 100_663_296],
  ])('takes %i bytes to %i', (fileSize, expectedLength) => {
    expect(getPaddedLength(fileSize)).toBe(expectedLength);
  });

  test('adds at most 6.25% beyond the minimum length', () => {
    const property = fc.property(fileSizes, (fileSize) => {
      expect(getPaddedLength(fileSize)).toBeGreaterThanOrEqual(fileSize);
      expect(getPaddedLength(fileSize)).toBeLessThanOrEqual(Math.max(4096, fileSize * 1.0625));
    });
    fc.assert(property, SEEDED);
  });

  test('keeps the largest file within the server’s blob limit', () => {
    expect(getBlobLength(100_000_000)).toBeLessThanOrEqual(104_857_600);
  });
});

describe('chunks', () => {
  const secret = generateFileSecret();
  const [firstChunk, secondChunk, finalChunk] = listChunks(2 * CHUNK_LENGTH + 5);
  const ciphertext = encryptChunk(cipher, secret, firstChunk, randomBytes(CHUNK_LENGTH));

  test('cover the file and the blob exactly', () => {
    const property = fc.property(fileSizes, (fileSize) => {
      const chunks = listChunks(fileSize);
      const { blobOffset, blobLength } = chunks[chunks.length - 1];
      expect(chunks.reduce((sum, chunk) => sum + chunk.fileLength, 0)).toBe(fileSize);
      expect(blobOffset + blobLength).toBe(getBlobLength(fileSize));
    });
    fc.assert(property, SEEDED);
  });

  test('are zero-padded under the nonce prefix ‖ index ‖ final flag', () => {
    const nonce = Buffer.concat([
      Buffer.from(secret.noncePrefix, 'base64'),
      Buffer.of(0, 0, 0, 2, 1),
    ]);
    const plaintext = sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
      null,
      encryptChunk(cipher, secret, finalChunk, Buffer.from('hello')),
      null,
      nonce,
      Buffer.from(secret.fileKey, 'base64'),
    );
    expect(Buffer.from(plaintext).toString()).toBe('hello'.padEnd(16_384, '\0'));
  });

  test('do not decrypt at another index', () => {
    expect(decryptChunk(cipher, secret, firstChunk, ciphertext)).not.toBeNull();
    expect(decryptChunk(cipher, secret, secondChunk, ciphertext)).toBeNull();
  });

  test('do not decrypt as the end of a truncated blob', () => {
    expect(decryptChunk(cipher, secret, { ...firstChunk, isFinal: true }, ciphertext)).toBeNull();
  });

  test('refuse a short read instead of padding it', () => {
    expect(() => encryptChunk(cipher, secret, firstChunk, randomBytes(10))).toThrow(RangeError);
  });
});
