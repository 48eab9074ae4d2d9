import {
  advanceChain,
  decryptEnvelope,
  type EnvelopeKey,
  type KemKeyPair,
  readChainId,
  SESSION_CHAIN_ID,
  startReceivingChain,
  startSendingChain,
} from '@twonook/crypto';
import type { Envelope, EnvelopeKind } from '../../api/types';
import { logError } from '../../utils/errors';
import { MINUTE_MS } from '../../utils/time';
import type { PayloadOf } from '../payloads';
import { enqueueItem, enqueuePayload } from '../sending/outbox';
import { repeatOwnUpdates } from '../sending/own-updates';
import type { Transaction } from '../transaction';

export const RENEWAL_INTERVAL_MS = 10 * MINUTE_MS;

function usesSessionKey(kind: EnvelopeKind): boolean {
  return kind === 'keyUpdate' || kind === 'typing';
}

function namesCurrentKeys({ record }: Transaction, envelope: Envelope): boolean {
  return (
    envelope.senderKeyId === record.partnerKey.id && envelope.recipientKeyId === record.ownKeyId
  );
}

/** Returns the key for the user's envelope `sequenceNumber`, and erases the used chain key. */
export function takeSendingKey(
  transaction: Transaction,
  sessionKey: Uint8Array,
  kind: EnvelopeKind,
  sequenceNumber: number,
): EnvelopeKey {
  const { sendingChain } = transaction.record;
  if (!sendingChain || usesSessionKey(kind)) return { chainId: SESSION_CHAIN_ID, key: sessionKey };

  const step = advanceChain(sendingChain, sequenceNumber);
  if (!step) throw new RangeError(`sequenceNumber ${sequenceNumber} is outside the sending chain`);
  transaction.updateRecord({ sendingChain: step.chain });
  return { chainId: sendingChain.chainId, key: step.messageKey };
}

/** Returns the plaintext and erases the used chain key, or returns null and changes nothing. */
export function openEnvelope(
  transaction: Transaction,
  sessionKey: Uint8Array,
  envelope: Envelope,
): unknown {
  if (!namesCurrentKeys(transaction, envelope)) return null;

  const { receivingChain } = transaction.record;
  const chainId = readChainId(envelope);
  if (!receivingChain || usesSessionKey(envelope.kind)) {
    return chainId === SESSION_CHAIN_ID ? decryptEnvelope(envelope, sessionKey) : null;
  }
  if (chainId !== receivingChain.chainId) return null;

  const step = advanceChain(receivingChain, envelope.sequenceNumber);
  if (!step) return null;
  const plaintext = decryptEnvelope(envelope, step.messageKey);
  if (plaintext !== null) transaction.updateRecord({ receivingChain: step.chain });
  return plaintext;
}

async function enqueueOffer(transaction: Transaction, { publicKey }: KemKeyPair): Promise<void> {
  const { lastOfferedChainId: chainId, receivingChain } = transaction.record;
  const currentChainId = receivingChain?.chainId ?? SESSION_CHAIN_ID;
  transaction.updateRecord({ lastOfferedAt: transaction.now });
  await enqueuePayload(transaction, { type: 'keyOffer', chainId, publicKey, currentChainId });
}

export async function offerNewKey(transaction: Transaction, keyPair: KemKeyPair): Promise<void> {
  transaction.updateRecord({
    offeredKeyPair: keyPair,
    lastOfferedChainId: transaction.record.lastOfferedChainId + 1,
    needsKeyOffer: false,
  });
  await enqueueOffer(transaction, keyPair);
}

/** Repeats an unanswered offer, or requests a new key pair. */
async function renewOffer(transaction: Transaction): Promise<void> {
  const { offeredKeyPair } = transaction.record;
  if (offeredKeyPair) await enqueueOffer(transaction, offeredKeyPair);
  else transaction.updateRecord({ needsKeyOffer: true });
}

/** Call when a message arrives. */
export async function renewOfferIfDue(transaction: Transaction): Promise<void> {
  // The absolute value covers an offer that was made while the phone's clock ran ahead.
  const offerAgeMs = Math.abs(transaction.now - transaction.record.lastOfferedAt);
  if (offerAgeMs > RENEWAL_INTERVAL_MS) await renewOffer(transaction);
}

/** Call when `envelope` did not decrypt. Under the offered chain id, its `keyAccept` was lost. */
export function recoverFromLostAccept(transaction: Transaction, envelope: Envelope): void {
  const { offeredKeyPair, lastOfferedChainId } = transaction.record;
  if (!offeredKeyPair || !namesCurrentKeys(transaction, envelope)) return;
  if (readChainId(envelope) === lastOfferedChainId) {
    transaction.updateRecord({ needsKeyOffer: true });
  }
}

export async function applyKeyOffer(
  transaction: Transaction,
  offer: PayloadOf<'keyOffer'>,
): Promise<void> {
  if (offer.chainId <= transaction.record.lastAcceptedChainId) return;
  transaction.updateRecord({ lastAcceptedChainId: offer.chainId });
  await enqueueItem(transaction, { type: 'keyAccept', offer });

  const { sendingChain, sendingChainStartedAt } = transaction.record;
  if (sendingChainStartedAt !== null && sendingChain?.chainId !== offer.currentChainId) {
    await repeatOwnUpdates(transaction, sendingChainStartedAt);
  }
}

/**
 * Switches the sending chain at `sequenceNumber`, and returns the `keyAccept` to send under that
 * number. Returns null for an invalid public key, which must not block the outbox.
 */
export function acceptKeyOffer(
  transaction: Transaction,
  sessionKey: Uint8Array,
  { chainId, publicKey }: PayloadOf<'keyOffer'>,
  sequenceNumber: number,
): { payload: PayloadOf<'keyAccept'> } | null {
  try {
    const origin = { sessionKey, senderId: transaction.accountId, chainId, sequenceNumber };
    const { chain, kemCiphertext } = startSendingChain(publicKey, origin);
    transaction.updateRecord({ sendingChain: chain, sendingChainStartedAt: transaction.now });
    return { payload: { type: 'keyAccept', chainId, kemCiphertext } };
  } catch (error) {
    logError('acceptKeyOffer', error);
    return null;
  }
}

export function applyKeyAccept(
  transaction: Transaction,
  sessionKey: Uint8Array,
  { chainId, kemCiphertext }: PayloadOf<'keyAccept'>,
  { senderId, sequenceNumber }: Envelope,
): void {
  const { offeredKeyPair, lastOfferedChainId } = transaction.record;
  if (!offeredKeyPair || chainId !== lastOfferedChainId) return;
  try {
    const origin = { sessionKey, senderId, chainId, sequenceNumber };
    transaction.updateRecord({
      receivingChain: startReceivingChain(offeredKeyPair.privateKey, kemCiphertext, origin),
      receivingChainStartedAt: transaction.now,
      offeredKeyPair: null,
    });
  } catch (error) {
    // An invalid ciphertext counts as a lost accept.
    logError('applyKeyAccept', error);
  }
}
