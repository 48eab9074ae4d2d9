import { deleteExpiredMessages, findNextExpireAt } from '../../database/expiry-queries';
import type { Platform } from '../../platform';
import { RetryingTask } from '../../utils/retrying-task';
import type { Stoppable } from '../../utils/store';
import { MINUTE_MS } from '../../utils/time';
import { Timer } from '../../utils/timer';
import type { Conversation } from '../conversation';
import type { Receiver } from '../receiving/receiver';

/** A clock can jump, and a very long delay overflows, so a distant deadline is checked again. */
const MAX_TIMER_DELAY_MS = MINUTE_MS;

/** Deletes each disappearing message at its stored deadline. */
export function startExpiry(
  conversation: Conversation,
  receiver: Receiver,
  { clock, appState }: Pick<Platform, 'clock' | 'appState'>,
): Stoppable {
  const task = new RetryingTask('expireMessages', clock, async () => {
    const expireAt = await findNextExpireAt(conversation.database);
    if (expireAt === null) return;
    const delayMs = expireAt - conversation.serverClock.getTime();
    if (delayMs > 0) {
      timer.start(Math.min(delayMs, MAX_TIMER_DELAY_MS));
      return;
    }
    await conversation.runTransaction(({ database, now }) => deleteExpiredMessages(database, now));
  });
  const checkDeadlines = (): void => task.requestRun();
  const timer: Timer = new Timer(clock, checkDeadlines);
  const subscriptions = [
    conversation.messagesChanged.subscribe(checkDeadlines),
    receiver.synced.subscribe(checkDeadlines),
    appState.subscribe(checkDeadlines),
  ];
  checkDeadlines();

  return {
    stop(): void {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      task.stop();
      timer.stop();
    },
  };
}
