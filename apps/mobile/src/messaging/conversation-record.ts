import type { Chain, KemKeyPair } from '@twonook/crypto';
import type { Cursor, DeviceKey, Pair } from '../api/types';
import type { HistoryState } from '../history/history-state';
import type { ClockSnapshot } from './time/server-clock';

export interface SharedProfile {
  name: string | null;
  /** A small JPEG in base64. */
  photo: string | null;
  timeZone: string | null;
}

export interface TimerSetting {
  /** 0 means off. */
  timerSec: number;
  version: number;
  authorId: string;
}

export interface ChainState {
  sendingChain: Chain | null;
  receivingChain: Chain | null;
  sendingChainStartedAt: number | null;
  receivingChainStartedAt: number | null;
  /** The key pair of the offer `lastOfferedChainId`, until the partner accepts it. */
  offeredKeyPair: KemKeyPair | null;
  lastOfferedChainId: number;
  lastOfferedAt: number;
  lastAcceptedChainId: number;
  needsKeyOffer: boolean;
}

export interface ConversationRecord extends ChainState, HistoryState {
  pairId: string;
  /** The partner left. The history is read-only. */
  hasEnded: boolean;

  partnerId: string;
  partnerEmail: string;
  partnerProfile: SharedProfile | null;
  /** The user's profile as last queued for the partner's current key. */
  sentProfile: SharedProfile | null;

  ownKeyId: number;
  partnerKey: DeviceKey;
  /** A different key that the server reports. Nothing is sent until the user accepts it. */
  pendingPartnerKey: DeviceKey | null;
  isPartnerVerified: boolean;
  /** This phone may have missed an unsend notice, so it accepts the partner's next list. */
  expectsUnsentMessages: boolean;
  /** An unsend failed, so the partner keeps the message. Set until the user has been told. */
  hasRefusedUnsend?: boolean;

  lastSequenceNumber: number;
  cursor: Cursor | null;
  clockSnapshot: ClockSnapshot;

  timer: TimerSetting;
  /** The system line of `timer`, while that is the user's own change. */
  ownTimerLineId: string | null;
  draft: string;
  /** The newest position that has been on screen. Later messages count as unread. */
  lastSeenSortKey: string;
}

export const INITIAL_CHAIN_STATE: ChainState = {
  sendingChain: null,
  receivingChain: null,
  sendingChainStartedAt: null,
  receivingChainStartedAt: null,
  offeredKeyPair: null,
  lastOfferedChainId: 0,
  lastOfferedAt: 0,
  lastAcceptedChainId: 0,
  needsKeyOffer: true,
};

export function createConversationRecord(pair: Pair, ownKeyId: number): ConversationRecord {
  return {
    ...INITIAL_CHAIN_STATE,
    pairId: pair.id,
    hasEnded: false,
    partnerId: pair.partner.accountId,
    partnerEmail: pair.partner.email,
    partnerProfile: null,
    sentProfile: null,
    ownKeyId,
    partnerKey: pair.partner.deviceKey,
    pendingPartnerKey: null,
    isPartnerVerified: false,
    expectsUnsentMessages: false,
    lastSequenceNumber: 0,
    cursor: null,
    clockSnapshot: { offsetMs: 0, time: 0 },
    timer: { timerSec: 0, version: 0, authorId: pair.partner.accountId },
    ownTimerLineId: null,
    draft: '',
    lastSeenSortKey: '',
    historyImport: null,
    historyExport: null,
    sentHistoryBatch: null,
  };
}

/** The partner's name, or their e-mail address until the name arrives. */
export function getPartnerLabel(record: ConversationRecord): string {
  return record.partnerProfile?.name ?? record.partnerEmail;
}

/** When both directions last had new keys, or null before the first renewal. */
export function getKeysRenewedAt(record: ConversationRecord): number | null {
  const { sendingChainStartedAt: sending, receivingChainStartedAt: receiving } = record;
  return sending === null || receiving === null ? null : Math.min(sending, receiving);
}
