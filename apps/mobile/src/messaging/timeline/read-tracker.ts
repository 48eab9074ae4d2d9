import type { Message } from '../../database/message';
import type { Platform } from '../../platform';
import { RetryingTask } from '../../utils/retrying-task';
import type { ReadonlyStore, Unsubscribe } from '../../utils/store';
import type { Conversation } from '../conversation';
import { readMessages } from '../receipts';
import type { Timeline } from './timeline';

function isUnreadAndAvailable({ fromMe, state, attachment }: Message): boolean {
  return (
    !fromMe && state === 'delivered' && (!attachment || attachment.transferState === 'complete')
  );
}

/** A video, voice note or file is read only when it is opened. */
function isReadOnSight(message: Message): boolean {
  return ['text', 'image', 'unsupported'].includes(message.type) && isUnreadAndAvailable(message);
}

/** Marks messages read while the user can really see them. */
export class ReadTracker {
  private readonly task: RetryingTask;
  private readonly subscriptions: Unsubscribe[];
  private visibleIds: ReadonlySet<string> = new Set();

  constructor(
    private readonly conversation: Conversation,
    private readonly timeline: Timeline,
    private readonly lockStore: ReadonlyStore<{ isLocked: boolean }>,
    private readonly platform: Pick<Platform, 'clock' | 'appState'>,
  ) {
    this.task = new RetryingTask('markRead', platform.clock, () => this.markVisibleMessages());
    const requestRun = (): void => this.task.requestRun();
    this.subscriptions = [
      timeline.store.subscribe(requestRun),
      lockStore.subscribe(requestRun),
      platform.appState.subscribe(requestRun),
    ];
  }

  /** Call with the messages on screen, and with none when another screen covers the chat. */
  setVisibleMessages(messageIds: readonly string[]): void {
    this.visibleIds = new Set(messageIds);
    this.task.requestRun();
  }

  /** Call when the user opens or plays a downloaded attachment. */
  async markOpened(message: Message): Promise<void> {
    if (!isUnreadAndAvailable(message)) return;
    await this.conversation.runTransaction((transaction) =>
      readMessages(transaction, [message.id]),
    );
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.task.stop();
  }

  private async markVisibleMessages(): Promise<void> {
    const isActive = this.platform.appState.getState().status === 'active';
    if (!isActive || this.lockStore.getState().isLocked) return;
    const visibleMessages = this.timeline.store
      .getState()
      .messages.filter(
        ({ id, fromMe, type }) => this.visibleIds.has(id) && !fromMe && type !== 'system',
      );
    const readIds = visibleMessages.filter(isReadOnSight).map(({ id }) => id);
    const newestSortKey = visibleMessages.at(-1)?.sortKey ?? '';
    const hasSeenMore = newestSortKey > this.conversation.store.getState().lastSeenSortKey;
    if (readIds.length === 0 && !hasSeenMore) return;

    await this.conversation.runTransaction(async (transaction) => {
      if (hasSeenMore) transaction.updateRecord({ lastSeenSortKey: newestSortKey });
      await readMessages(transaction, readIds);
    });
  }
}
