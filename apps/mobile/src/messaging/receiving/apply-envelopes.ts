import type { Envelope } from '../../api/types';
import { applyHistoryPayload } from '../../history/history-protocol';
import { getCursor, isAfterCursor } from '../envelope-position';
import {
  applyKeyAccept,
  applyKeyOffer,
  openEnvelope,
  recoverFromLostAccept,
  renewOfferIfDue,
} from '../keys/key-chains';
import { applyEdit, applyReaction } from '../message-updates';
import { isMessagePayload, type MessagePayload, parsePayload, type Payload } from '../payloads';
import { applyReceipt } from '../receipts';
import { applyTimerChange } from '../time/timer-setting';
import type { Transaction } from '../transaction';
import { applyUnsend, applyUnsentMessages } from '../unsend';
import {
  type IncomingMessage,
  parseMessage,
  storeMessages,
  storeUndecryptable,
} from './incoming-messages';

export interface CallSignal {
  callId: string;
  signal: unknown;
}

export interface PageOutcome {
  /** The page reached an envelope under a key that the user has not accepted. */
  isPaused: boolean;
  hasMessages: boolean;
  callSignals: CallSignal[];
}

async function applyUpdate(
  transaction: Transaction,
  sessionKey: Uint8Array,
  payload: Exclude<Payload, MessagePayload | { type: 'callSignal' }>,
  envelope: Envelope,
): Promise<void> {
  switch (payload.type) {
    case 'receipt':
      return applyReceipt(transaction, payload);
    case 'unsend':
      return applyUnsend(transaction, payload);
    case 'unsentMessages':
      return applyUnsentMessages(transaction, payload);
    case 'timer':
      return applyTimerChange(transaction, payload, envelope);
    case 'edit':
      return applyEdit(transaction, payload);
    case 'reaction':
      return applyReaction(transaction, payload);
    case 'keyOffer':
      return applyKeyOffer(transaction, payload);
    case 'keyAccept': {
      applyKeyAccept(transaction, sessionKey, payload, envelope);
      return;
    }
    case 'profile': {
      const { name, photo, timeZone } = payload;
      transaction.updateRecord({ partnerProfile: { name, photo, timeZone } });
      return;
    }
    case 'typing':
      return;
    default:
      return applyHistoryPayload(transaction, payload);
  }
}

async function handleUndecryptable(transaction: Transaction, envelope: Envelope): Promise<void> {
  recoverFromLostAccept(transaction, envelope);
  if (envelope.kind === 'message') await storeUndecryptable(transaction, envelope);
  if (envelope.kind === 'unsend') transaction.updateRecord({ expectsUnsentMessages: true });
}

function isNewFromPartner({ record }: Transaction, envelope: Envelope): boolean {
  return (
    envelope.pairId === record.pairId &&
    envelope.senderId === record.partnerId &&
    isAfterCursor(envelope, record.cursor)
  );
}

/** Applies `envelopes` in order. Only an authenticated envelope advances the cursor. */
export async function applyEnvelopes(
  transaction: Transaction,
  sessionKey: Uint8Array,
  envelopes: readonly Envelope[],
): Promise<PageOutcome> {
  const outcome: PageOutcome = { isPaused: false, hasMessages: false, callSignals: [] };
  // Consecutive messages are stored together, before anything that could refer to them.
  const pendingMessages: IncomingMessage[] = [];

  for (const envelope of envelopes) {
    if (!isNewFromPartner(transaction, envelope)) continue;
    outcome.isPaused = envelope.senderKeyId === transaction.record.pendingPartnerKey?.id;
    if (outcome.isPaused) break;

    const plaintext = openEnvelope(transaction, sessionKey, envelope);
    const isMessage = envelope.kind === 'message';
    outcome.hasMessages ||= isMessage;
    if (plaintext !== null) transaction.updateRecord({ cursor: getCursor(envelope) });
    if (plaintext !== null && isMessage) {
      pendingMessages.push(parseMessage(envelope, plaintext));
      continue;
    }

    await storeMessages(transaction, pendingMessages.splice(0));
    if (plaintext === null) {
      await handleUndecryptable(transaction, envelope);
      continue;
    }
    const payload = parsePayload(envelope.kind, plaintext);
    if (!payload || isMessagePayload(payload)) continue;
    if (payload.type === 'callSignal') outcome.callSignals.push(payload);
    else await applyUpdate(transaction, sessionKey, payload, envelope);
  }

  await storeMessages(transaction, pendingMessages);
  if (outcome.hasMessages) await renewOfferIfDue(transaction);
  return outcome;
}
