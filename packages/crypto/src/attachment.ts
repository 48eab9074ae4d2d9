import { concatBytes, randomBytes } from '@noble/hashes/utils.js';
import { decodeBase64, encodeBase64, encodeUint32 } from './bytes';
import { type ChunkCipher, TAG_LENGTH } from './chunk-cipher';

export { type ChunkCipher, createNativeChunkCipher } from './chunk-cipher';

export const CHUNK_LENGTH = 256 * 1024;

const MIN_PADDED_LENGTH = 4096;
const KEY_LENGTH = 32;
const NONCE_PREFIX_LENGTH = 19;

/** Both fields are base64. One secret encrypts exactly one content. */
export interface FileSecret {
  fileKey: string;
  noncePrefix: string;
}

/** Where one chunk is in the file and in its blob. */
export interface Chunk {
  index: number;
  isFinal: boolean;
  fileOffset: number;
  /** 0 for a chunk that holds only padding. */
  fileLength: number;
  blobOffset: number;
  blobLength: number;
}

export function generateFileSecret(): FileSecret {
  return {
    fileKey: encodeBase64(randomBytes(KEY_LENGTH)),
    noncePrefix: encodeBase64(randomBytes(NONCE_PREFIX_LENGTH)),
  };
}

function countBits(value: number): number {
  return value.toString(2).length;
}

/** Padmé (Nikitin et al., 2019): the result reveals O(log log fileSize) bits of `fileSize`. */
export function getPaddedLength(fileSize: number): number {
  const length = Math.max(fileSize, MIN_PADDED_LENGTH);
  const exponent = countBits(length) - 1;
  const step = 2 ** (exponent - countBits(exponent));
  return Math.ceil(length / step) * step;
}

export function getBlobLength(fileSize: number): number {
  const paddedLength = getPaddedLength(fileSize);
  return paddedLength + Math.ceil(paddedLength / CHUNK_LENGTH) * TAG_LENGTH;
}

export function listChunks(fileSize: number): Chunk[] {
  const paddedLength = getPaddedLength(fileSize);
  const chunkCount = Math.ceil(paddedLength / CHUNK_LENGTH);
  return Array.from({ length: chunkCount }, (_, index) => {
    const fileOffset = index * CHUNK_LENGTH;
    return {
      index,
      isFinal: index === chunkCount - 1,
      fileOffset,
      fileLength: Math.min(CHUNK_LENGTH, Math.max(0, fileSize - fileOffset)),
      blobOffset: fileOffset + index * TAG_LENGTH,
      blobLength: Math.min(CHUNK_LENGTH, paddedLength - fileOffset) + TAG_LENGTH,
    };
  });
}

/** The index and the final flag make a reordered or truncated blob fail authentication. */
function buildNonce({ noncePrefix }: FileSecret, { index, isFinal }: Chunk): Uint8Array {
  return concatBytes(
    decodeBase64(noncePrefix),
    encodeUint32(index),
    Uint8Array.of(isFinal ? 1 : 0),
  );
}

/** Pads `content`, which is the chunk's range of the file, and encrypts it. */
export function encryptChunk(
  cipher: ChunkCipher,
  secret: FileSecret,
  chunk: Chunk,
  content: Uint8Array,
): Uint8Array {
  if (content.length !== chunk.fileLength) {
    throw new RangeError(`content has ${content.length} bytes, expected ${chunk.fileLength}`);
  }
  const paddingLength = chunk.blobLength - TAG_LENGTH - content.length;
  const plaintext =
    paddingLength > 0 ? concatBytes(content, new Uint8Array(paddingLength)) : content;
  return cipher.encrypt(decodeBase64(secret.fileKey), buildNonce(secret, chunk), plaintext);
}

/** Returns the chunk's range of the file, or null when `ciphertext` fails authentication. */
export function decryptChunk(
  cipher: ChunkCipher,
  secret: FileSecret,
  chunk: Chunk,
  ciphertext: Uint8Array,
): Uint8Array | null {
  try {
    return cipher
      .decrypt(decodeBase64(secret.fileKey), buildNonce(secret, chunk), ciphertext)
      .subarray(0, chunk.fileLength);
  } catch {
    return null;
  }
}
