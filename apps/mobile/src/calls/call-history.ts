import { loadRecord, saveFields } from '../database/records';
import type { Conversation } from '../messaging/conversation';
import { insertSystemLine, type SystemLine } from '../messaging/system-lines';
import { SECOND_MS } from '../utils/time';
import type { CallApi, ServerCall } from './call-api';

interface CallsRecord {
  /** Kept as the server's text, because a Date would drop its microseconds. */
  lastStartedAt: string;
}

function buildCallLine(call: ServerCall, accountId: string): SystemLine {
  const { id, kind, outcome, answeredAt, endedAt } = call;
  const durationMs = answeredAt && endedAt ? Date.parse(endedAt) - Date.parse(answeredAt) : 0;
  const durationSec = Math.ceil(durationMs / SECOND_MS);
  return {
    id,
    event: { type: 'call', kind, outcome: outcome ?? 'failed', durationSec },
    fromMe: call.callerId === accountId,
    sentAt: Date.parse(call.startedAt),
  };
}

/**
 * Adds a chat line for each call that has ended since the last sync, and returns those calls. The
 * server's log is the only source, so a call that this phone never saw ring gets the same line.
 */
export async function syncCallHistory(
  conversation: Conversation,
  api: CallApi,
): Promise<ServerCall[]> {
  const { pairId, hasEnded } = conversation.store.getState();
  if (hasEnded) return [];
  const record = await loadRecord<CallsRecord>(conversation.database, 'calls');
  const { calls, hasMore } = await api.fetchEndedCalls(pairId, record?.lastStartedAt);
  const lastCall = calls.at(-1);
  if (!lastCall) return [];

  await conversation.runTransaction(async (transaction) => {
    for (const call of calls) {
      await insertSystemLine(transaction, buildCallLine(call, conversation.accountId));
    }
    await saveFields(transaction.database, 'calls', { lastStartedAt: lastCall.startedAt });
  });
  return hasMore ? [...calls, ...(await syncCallHistory(conversation, api))] : calls;
}
