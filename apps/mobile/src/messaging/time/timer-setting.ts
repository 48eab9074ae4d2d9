import { v4 as generateUuid } from 'uuid';
import type { Envelope } from '../../api/types';
import { deleteMessage } from '../../database/message-writes';
import { buildQueuedSortKey } from '../../database/sort-key';
import type { TimerSetting } from '../conversation-record';
import { getEnvelopePosition } from '../envelope-position';
import type { PayloadOf } from '../payloads';
import { enqueueItem } from '../sending/outbox';
import { insertSystemLine } from '../system-lines';
import type { Transaction } from '../transaction';

/** Off, 30 seconds, 5 minutes, 1 hour, 8 hours, 1 day and 1 week. */
export const TIMER_CHOICES_SEC = [0, 30, 300, 3600, 28_800, 86_400, 604_800] as const;

function isNewerSetting(candidate: TimerSetting, current: TimerSetting): boolean {
  return candidate.version === current.version
    ? candidate.authorId > current.authorId
    : candidate.version > current.version;
}

export async function changeTimer(transaction: Transaction, timerSec: number): Promise<void> {
  const current = transaction.record.timer;
  if (timerSec === current.timerSec) return;
  const timer = { timerSec, version: current.version + 1, authorId: transaction.accountId };
  const messageId = generateUuid();
  transaction.updateRecord({ timer, ownTimerLineId: messageId });

  const payload = { type: 'timer', ...timer, messageId } as const;
  const outboxId = await enqueueItem(transaction, { type: 'payload', payload }, { messageId });
  await insertSystemLine(transaction, {
    id: messageId,
    event: { type: 'timerChanged', timerSec },
    fromMe: true,
    sortKey: buildQueuedSortKey(outboxId),
  });
}

/** Of two concurrent changes, only the winner keeps its line in the chat. */
export async function applyTimerChange(
  transaction: Transaction,
  { timerSec, version, authorId, messageId }: PayloadOf<'timer'>,
  envelope: Envelope,
): Promise<void> {
  const timer = { timerSec, version, authorId };
  const { timer: current, ownTimerLineId } = transaction.record;
  if (!isNewerSetting(timer, current)) return;
  transaction.updateRecord({ timer, ownTimerLineId: null });

  const isConcurrent = version === current.version || !messageId;
  if (isConcurrent && ownTimerLineId) await deleteMessage(transaction.database, ownTimerLineId);
  if (!messageId) return;
  await insertSystemLine(transaction, {
    id: messageId,
    event: { type: 'timerChanged', timerSec },
    fromMe: false,
    ...getEnvelopePosition(envelope),
  });
}
