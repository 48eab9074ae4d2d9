import { bytesToHex, hexToBytes, randomBytes } from '@noble/hashes/utils.js';
import { base64, utf8 } from '@scure/base';

export function encodeBase64(bytes: Uint8Array): string {
  return base64.encode(bytes);
}

export function decodeBase64(text: string): Uint8Array {
  return base64.decode(text);
}

export function encodeUtf8(text: string): Uint8Array {
  return utf8.decode(text);
}

export function decodeUtf8(bytes: Uint8Array): string {
  return utf8.encode(bytes);
}

export function encodeUuid(uuid: string): Uint8Array {
  return hexToBytes(uuid.replaceAll('-', ''));
}

/** Returns `value` as 4 big-endian bytes. Throws where that would truncate it. */
export function encodeUint32(value: number): Uint8Array {
  if (value >>> 0 !== value) {
    throw new RangeError(`value ${value} is not an unsigned 32-bit integer`);
  }
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

export function decodeBigEndian(bytes: Uint8Array): number {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}

/** Returns a random 256-bit key as 64 hexadecimal digits. */
export function generateHexKey(): string {
  return bytesToHex(randomBytes(32));
}
