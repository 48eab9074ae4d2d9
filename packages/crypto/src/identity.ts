import { ed25519, x25519 } from '@noble/curves/ed25519.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { sha256 } from 'js-sha256';
import { decodeBase64, encodeBase64, encodeUtf8, encodeUuid } from './bytes';

/** The public half of a device key. All fields are base64. */
export interface PublicIdentity {
  publicKey: string;
  signingPublicKey: string;
  signature: string;
}

/** A device key with its private keys. All fields are base64. */
export interface Identity extends PublicIdentity {
  privateKey: string;
  signingPrivateKey: string;
}

export interface Participant<Key = PublicIdentity> {
  accountId: string;
  key: Key;
}

function encodeSignedData(accountId: string, publicKey: Uint8Array): Uint8Array {
  return concatBytes(encodeUtf8('twonook/device-key/v1'), encodeUuid(accountId), publicKey);
}

export function generateIdentity(accountId: string): Identity {
  const exchangeKeys = x25519.keygen();
  const signingKeys = ed25519.keygen();
  const signedData = encodeSignedData(accountId, exchangeKeys.publicKey);
  return {
    publicKey: encodeBase64(exchangeKeys.publicKey),
    privateKey: encodeBase64(exchangeKeys.secretKey),
    signingPublicKey: encodeBase64(signingKeys.publicKey),
    signingPrivateKey: encodeBase64(signingKeys.secretKey),
    signature: encodeBase64(ed25519.sign(signedData, signingKeys.secretKey)),
  };
}

/** Returns whether `key.signature` binds the key to `accountId`; false for a malformed key. */
export function verifyIdentity({ accountId, key }: Participant): boolean {
  try {
    const signedData = encodeSignedData(accountId, decodeBase64(key.publicKey));
    const signingPublicKey = decodeBase64(key.signingPublicKey);
    return ed25519.verify(decodeBase64(key.signature), signedData, signingPublicKey, {
      zip215: false,
    });
  } catch {
    return false;
  }
}

/** Puts the two participants in the order that both phones agree on. */
export function sortParticipants(first: Participant, second: Participant): Participant[] {
  return first.accountId < second.accountId ? [first, second] : [second, first];
}

export function deriveSessionKey(
  pairId: string,
  own: Participant<Identity>,
  partner: Participant,
): Uint8Array {
  const sharedSecret = x25519.getSharedSecret(
    decodeBase64(own.key.privateKey),
    decodeBase64(partner.key.publicKey),
  );
  const publicKeys = sortParticipants(own, partner).map(({ key }) => decodeBase64(key.publicKey));
  const label = encodeUtf8('twonook/session/v1');
  return Uint8Array.from(
    sha256.array(concatBytes(label, sharedSecret, encodeUuid(pairId), ...publicKeys)),
  );
}
