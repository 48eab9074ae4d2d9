import { v4 as generateUuid } from 'uuid';
import type { DeviceKey } from '../../api/types';
import { failUndeliveredMessages } from '../../database/delivery-queries';
import { startOwnTimers } from '../../database/expiry-queries';
import { cancelTransfers } from '../../history/history-protocol';
import { INITIAL_CHAIN_STATE } from '../conversation-record';
import { SERVER_RETENTION_MS } from '../message-rules';
import type { Payload } from '../payloads';
import { deleteRows, discardTransmissions, listAllRows, type OutboxRow } from '../sending/outbox';
import { repeatOwnUpdates } from '../sending/own-updates';
import { insertSystemLine } from '../system-lines';
import type { Transaction } from '../transaction';
import { completePendingUnsends } from '../unsend';

const KEY_BOUND_PAYLOAD_TYPES: readonly Payload['type'][] = [
  'keyOffer',
  'unsentMessages',
  'historyApproval',
  'historyPull',
  'historyBatch',
];

export function isSameKey(first: DeviceKey, second: DeviceKey | null): boolean {
  return (
    first.id === second?.id &&
    first.publicKey === second.publicKey &&
    first.signingPublicKey === second.signingPublicKey
  );
}

function isBoundToOldKey({ item }: OutboxRow): boolean {
  if (item.type === 'payload') return KEY_BOUND_PAYLOAD_TYPES.includes(item.payload.type);
  return item.type === 'keyAccept';
}

/** The server has deleted envelopes, so the receipts that these messages wait for may never come. */
export async function abandonPendingReceipts({ database, now }: Transaction): Promise<void> {
  await startOwnTimers(database, now);
  await failUndeliveredMessages(database);
}

async function announceKeyChange(transaction: Transaction, fromMe: boolean): Promise<void> {
  transaction.updateRecord({ isPartnerVerified: false });
  await cancelTransfers(transaction);
  await insertSystemLine(transaction, {
    id: generateUuid(),
    event: { type: 'keyChanged' },
    fromMe,
  });
}

/** Restarts both directions at chain 0, and queues what the key change may have lost. */
async function restartSession(transaction: Transaction): Promise<void> {
  const { database, now } = transaction;
  await abandonPendingReceipts(transaction);
  await deleteRows(database, (await listAllRows(database)).filter(isBoundToOldKey));
  await completePendingUnsends(transaction);
  await discardTransmissions(database);
  transaction.updateRecord({ ...INITIAL_CHAIN_STATE, expectsUnsentMessages: true });
  await repeatOwnUpdates(transaction, now - SERVER_RETENTION_MS);
}

export async function applyOwnKeyChange(transaction: Transaction, ownKeyId: number): Promise<void> {
  transaction.updateRecord({ ownKeyId, lastSequenceNumber: 0 });
  if (transaction.record.hasEnded) return;
  await announceKeyChange(transaction, true);
  // This phone lacks what arrived while the account was signed in elsewhere.
  transaction.updateRecord({ historyImport: { status: 'offered' } });
  await restartSession(transaction);
}

/** Holds any key but the stored one as pending, whatever id the server gives it. */
export async function applyReportedPartnerKey(
  transaction: Transaction,
  key: DeviceKey,
): Promise<void> {
  const { partnerKey, pendingPartnerKey } = transaction.record;
  if (isSameKey(key, partnerKey)) {
    if (pendingPartnerKey) transaction.updateRecord({ pendingPartnerKey: null });
  } else if (!isSameKey(key, pendingPartnerKey)) {
    transaction.updateRecord({ pendingPartnerKey: key });
    await announceKeyChange(transaction, false);
    await abandonPendingReceipts(transaction);
  }
}

/** Does nothing unless `key`, which the user was shown, is still the pending key. */
export async function acceptPartnerKey(transaction: Transaction, key: DeviceKey): Promise<void> {
  if (!isSameKey(key, transaction.record.pendingPartnerKey)) return;
  transaction.updateRecord({ partnerKey: key, pendingPartnerKey: null });
  await restartSession(transaction);
}
