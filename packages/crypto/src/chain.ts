import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { ml_kem768_x25519 as kem } from '@noble/post-quantum/hybrid.js';
import { decodeBase64, encodeBase64, encodeUint32, encodeUtf8, encodeUuid } from './bytes';

/** The chain id of an envelope that is encrypted with the session key. */
export const SESSION_CHAIN_ID = 0;
export const MAX_CHAIN_STEPS = 100_000;

const MESSAGE_KEY_INPUT = Uint8Array.of(0x01);
const CHAIN_KEY_INPUT = Uint8Array.of(0x02);

/** One direction's key chain. `chainKey` (base64) serves the envelope after `sequenceNumber`. */
export interface Chain {
  chainId: number;
  chainKey: string;
  sequenceNumber: number;
}

/** Where a chain starts: `sequenceNumber` is that of the `keyAccept` envelope from `senderId`. */
export interface ChainOrigin {
  sessionKey: Uint8Array;
  senderId: string;
  chainId: number;
  sequenceNumber: number;
}

/** An ML-KEM-768 + X25519 key pair, in base64. */
export interface KemKeyPair {
  publicKey: string;
  privateKey: string;
}

export function generateKemKeyPair(): KemKeyPair {
  const { publicKey, secretKey } = kem.keygen();
  return { publicKey: encodeBase64(publicKey), privateKey: encodeBase64(secretKey) };
}

function deriveChain(kemSecret: Uint8Array, origin: ChainOrigin): Chain {
  const { sessionKey, senderId, chainId, sequenceNumber } = origin;
  const label = encodeUtf8('twonook/chain/v1');
  const info = concatBytes(label, encodeUuid(senderId), encodeUint32(chainId));
  const chainKey = encodeBase64(hkdf(sha256, kemSecret, sessionKey, info, 32));
  return { chainId, chainKey, sequenceNumber };
}

export function startSendingChain(
  offeredPublicKey: string,
  origin: ChainOrigin,
): { chain: Chain; kemCiphertext: string } {
  const { cipherText, sharedSecret } = kem.encapsulate(decodeBase64(offeredPublicKey));
  return { chain: deriveChain(sharedSecret, origin), kemCiphertext: encodeBase64(cipherText) };
}

export function startReceivingChain(
  privateKey: string,
  kemCiphertext: string,
  origin: ChainOrigin,
): Chain {
  const kemSecret = kem.decapsulate(decodeBase64(kemCiphertext), decodeBase64(privateKey));
  return deriveChain(kemSecret, origin);
}

/**
 * Returns the key for `sequenceNumber` and the chain after it, from which neither that key nor an
 * earlier one can be derived. Returns null when `sequenceNumber` is already consumed or more than
 * MAX_CHAIN_STEPS ahead.
 */
export function advanceChain(
  chain: Chain,
  sequenceNumber: number,
): { messageKey: Uint8Array; chain: Chain } | null {
  const stepCount = sequenceNumber - chain.sequenceNumber;
  if (stepCount < 1 || stepCount > MAX_CHAIN_STEPS) return null;

  let chainKey = decodeBase64(chain.chainKey);
  for (let step = 1; step < stepCount; step++) {
    chainKey = hmac(sha256, chainKey, CHAIN_KEY_INPUT);
  }
  // Keying is half of an HMAC's cost, so both outputs share it.
  const keyedHmac = hmac.create(sha256, chainKey);
  const nextChainKey = encodeBase64(keyedHmac.clone().update(CHAIN_KEY_INPUT).digest());
  return {
    messageKey: keyedHmac.update(MESSAGE_KEY_INPUT).digest(),
    chain: { chainId: chain.chainId, chainKey: nextChainKey, sequenceNumber },
  };
}
