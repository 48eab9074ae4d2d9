import { verifyIdentity } from '@twonook/crypto';
import type { DeviceKey, Pair } from '../api/types';
import { INITIAL_CHAIN_STATE } from './conversation-record';
import { abandonPendingReceipts, applyReportedPartnerKey, isSameKey } from './keys/key-change';
import { failRows, listAllRows } from './sending/outbox';
import type { Transaction } from './transaction';

export function assertValidPartnerKey(accountId: string, key: DeviceKey): void {
  if (!verifyIdentity({ accountId, key })) {
    throw new Error(`the signature of device key ${key.id} is invalid`);
  }
}

async function endConversation(transaction: Transaction): Promise<void> {
  transaction.updateRecord({
    ...INITIAL_CHAIN_STATE,
    needsKeyOffer: false,
    pendingPartnerKey: null,
    hasEnded: true,
  });
  await abandonPendingReceipts(transaction);
  await failRows(transaction, await listAllRows(transaction.database));
}

/** Applies the account's active pair as the server reports it: null when there is none. */
export async function applyPairUpdate(transaction: Transaction, pair: Pair | null): Promise<void> {
  const { record } = transaction;
  if (record.hasEnded) return;
  if (pair?.id !== record.pairId) return endConversation(transaction);

  const key = pair.partner.deviceKey;
  if (!isSameKey(key, record.partnerKey)) assertValidPartnerKey(record.partnerId, key);
  await applyReportedPartnerKey(transaction, key);
}
