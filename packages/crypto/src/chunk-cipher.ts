import { hchacha } from '@noble/ciphers/chacha.js';
import { concatBytes, u32, u8 } from '@noble/ciphers/utils.js';
import { encodeUtf8 } from './bytes';

export const TAG_LENGTH = 16;

const ALGORITHM = 'chacha20-poly1305';
const HCHACHA_NONCE_LENGTH = 16;

/** XChaCha20-Poly1305 without associated data. The tag follows the ciphertext. */
export interface ChunkCipher {
  encrypt(key: Uint8Array, nonce: Uint8Array, plaintext: Uint8Array): Uint8Array;
  /** Throws when `ciphertext` fails authentication. */
  decrypt(key: Uint8Array, nonce: Uint8Array, ciphertext: Uint8Array): Uint8Array;
}

type CipherFactory<TagMethods> = (
  algorithm: typeof ALGORITHM,
  key: Uint8Array,
  iv: Uint8Array,
  options: { authTagLength: number },
) => TagMethods & { update(data: Uint8Array): Uint8Array; final(): Uint8Array };

/** The part of `node:crypto` that react-native-quick-crypto also implements. */
export interface NativeCrypto {
  createCipheriv: CipherFactory<{ getAuthTag(): Uint8Array }>;
  createDecipheriv: CipherFactory<{ setAuthTag(tag: Uint8Array): unknown }>;
}

/** Copies, because a view of 32-bit words needs an aligned offset. */
function copyToWords(bytes: Uint8Array): Uint32Array {
  return u32(Uint8Array.from(bytes));
}

/** Reduces XChaCha20 to ChaCha20, as in section 2.3 of draft-irtf-cfrg-xchacha. */
function deriveParameters(
  key: Uint8Array,
  nonce: Uint8Array,
): { subkey: Uint8Array; iv: Uint8Array } {
  const subkey = new Uint32Array(8);
  hchacha(
    copyToWords(encodeUtf8('expand 32-byte k')),
    copyToWords(key),
    copyToWords(nonce.subarray(0, HCHACHA_NONCE_LENGTH)),
    subkey,
  );
  const iv = concatBytes(new Uint8Array(4), nonce.subarray(HCHACHA_NONCE_LENGTH));
  return { subkey: u8(subkey), iv };
}

/** Derives only the subkey in JavaScript. The data passes through the native cipher. */
export function createNativeChunkCipher(nativeCrypto: NativeCrypto): ChunkCipher {
  const options = { authTagLength: TAG_LENGTH };
  return {
    encrypt(key, nonce, plaintext) {
      const { subkey, iv } = deriveParameters(key, nonce);
      const cipher = nativeCrypto.createCipheriv(ALGORITHM, subkey, iv, options);
      return concatBytes(cipher.update(plaintext), cipher.final(), cipher.getAuthTag());
    },

    decrypt(key, nonce, ciphertext) {
      const { subkey, iv } = deriveParameters(key, nonce);
      const decipher = nativeCrypto.createDecipheriv(ALGORITHM, subkey, iv, options);
      decipher.setAuthTag(Uint8Array.from(ciphertext.subarray(-TAG_LENGTH)));
      const plaintext = decipher.update(ciphertext.subarray(0, -TAG_LENGTH));
      decipher.final();
      return plaintext;
    },
  };
}
