import { computeSafetyCode } from '@twonook/crypto';
import type { DeviceKey } from '../../api/types';
import { endTransfer } from '../../history/history-protocol';
import type { Conversation } from '../conversation';
import type { ConversationRecord } from '../conversation-record';
import { acceptPartnerKey, isSameKey } from './key-change';

/** The key whose safety code the user sees: the pending one while there is one. */
export function getDisplayedPartnerKey(record: ConversationRecord): DeviceKey {
  return record.pendingPartnerKey ?? record.partnerKey;
}

/** Each action names the key that the user saw, so it cannot apply to a key that came later. */
export class VerificationService {
  constructor(private readonly conversation: Conversation) {}

  /** Returns 12 groups of 5 digits. */
  getSafetyCode(partnerKey: DeviceKey): string[] {
    const { accountId, ownKey, store } = this.conversation;
    return computeSafetyCode(
      { accountId, key: ownKey },
      { accountId: store.getState().partnerId, key: partnerKey },
    );
  }

  acceptKey(partnerKey: DeviceKey): Promise<void> {
    return this.conversation.runTransaction((transaction) =>
      acceptPartnerKey(transaction, partnerKey),
    );
  }

  /** Verifying a pending key also accepts it. */
  markVerified(partnerKey: DeviceKey): Promise<void> {
    return this.conversation.runTransaction(async (transaction) => {
      if (!isSameKey(partnerKey, getDisplayedPartnerKey(transaction.record))) return;
      await acceptPartnerKey(transaction, partnerKey);
      transaction.updateRecord({ isPartnerVerified: true });
    });
  }

  clearVerified(): Promise<void> {
    return this.conversation.runTransaction((transaction) => {
      transaction.updateRecord({ isPartnerVerified: false });
      return endTransfer(transaction, 'historyExport', 'cancelled');
    });
  }
}
