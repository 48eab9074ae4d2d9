import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { concatBytes, randomBytes } from '@noble/hashes/utils.js';
import {
  decodeBase64,
  decodeBigEndian,
  decodeUtf8,
  encodeBase64,
  encodeUint32,
  encodeUtf8,
  encodeUuid,
} from './bytes';

const VERSION = 1;
const HEADER_LENGTH = 5;
const NONCE_LENGTH = 24;
const PADDING_BLOCK_LENGTH = 128;
const PADDING_BYTE = 0x20;

/** The envelope's cleartext fields. The cipher authenticates all of them. */
export interface EnvelopeMetadata {
  id: string;
  pairId: string;
  senderId: string;
  senderKeyId: number;
  recipientKeyId: number;
  sequenceNumber: number;
  kind: string;
}

/** Both fields are base64. */
export interface EncryptedContent {
  nonce: string;
  ciphertext: string;
}

export interface EnvelopeKey {
  chainId: number;
  key: Uint8Array;
}

function encodeAssociatedData(metadata: EnvelopeMetadata, header: Uint8Array): Uint8Array {
  return concatBytes(
    encodeUuid(metadata.pairId),
    encodeUuid(metadata.senderId),
    encodeUuid(metadata.id),
    encodeUint32(metadata.senderKeyId),
    encodeUint32(metadata.recipientKeyId),
    encodeUint32(metadata.sequenceNumber),
    header,
    encodeUtf8(metadata.kind),
  );
}

/** Pads with spaces, which a JSON parser ignores. */
function padPlaintext(plaintext: Uint8Array): Uint8Array {
  const blockCount = Math.ceil(plaintext.length / PADDING_BLOCK_LENGTH);
  const padded = new Uint8Array(blockCount * PADDING_BLOCK_LENGTH).fill(PADDING_BYTE);
  padded.set(plaintext);
  return padded;
}

export function encryptEnvelope(
  metadata: EnvelopeMetadata,
  payload: object,
  { chainId, key }: EnvelopeKey,
): EncryptedContent {
  const nonce = randomBytes(NONCE_LENGTH);
  const header = Uint8Array.of(VERSION, ...encodeUint32(chainId));
  const cipher = xchacha20poly1305(key, nonce, encodeAssociatedData(metadata, header));
  const encrypted = cipher.encrypt(padPlaintext(encodeUtf8(JSON.stringify(payload))));
  return { nonce: encodeBase64(nonce), ciphertext: encodeBase64(concatBytes(header, encrypted)) };
}

/** Returns the header's chain id, not yet authenticated, or null for a malformed header. */
export function readChainId({ ciphertext }: EncryptedContent): number | null {
  const headerBase64 = /^[A-Za-z0-9+/]{8}/.exec(ciphertext)?.[0];
  if (!headerBase64) return null;
  const header = decodeBase64(headerBase64);
  return header[0] === VERSION ? decodeBigEndian(header.subarray(1, HEADER_LENGTH)) : null;
}

/** Returns the parsed JSON payload, or null when `envelope` is malformed or not authentic. */
export function decryptEnvelope(
  envelope: EnvelopeMetadata & EncryptedContent,
  key: Uint8Array,
): unknown {
  try {
    const ciphertext = decodeBase64(envelope.ciphertext);
    const associatedData = encodeAssociatedData(envelope, ciphertext.subarray(0, HEADER_LENGTH));
    const cipher = xchacha20poly1305(key, decodeBase64(envelope.nonce), associatedData);
    return JSON.parse(decodeUtf8(cipher.decrypt(ciphertext.subarray(HEADER_LENGTH))));
  } catch {
    return null;
  }
}
