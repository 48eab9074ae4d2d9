import { createStore } from 'zustand/vanilla';
import type { Message } from '../../database/message';
import { findMessageRow, loadMessages } from '../../database/message-reads';
import type { Database } from '../../database/schema';
import { summarizeUnread } from '../../database/timeline-queries';
import type { Clock } from '../../platform/clock';
import { RetryingTask } from '../../utils/retrying-task';
import { observeStore, type Unsubscribe } from '../../utils/store';
import type { Conversation } from '../conversation';
import {
  loadLatestWindow,
  loadWindow,
  loadWindowAround,
  MAX_WINDOW_SIZE,
  PAGE_SIZE,
  type TimelineWindow,
} from './timeline-window';

export interface TimelineState {
  isLoaded: boolean;
  /** Oldest first. A message keeps its object identity until it or its quote changes. */
  messages: Message[];
  hasOlder: boolean;
  hasNewer: boolean;
  /** The partner's messages after the newest one that has been on screen. */
  unreadCount: number;
  firstUnreadSortKey: string | null;
}

/** The part of the history that is in memory. It opens at the first unread message. */
export class Timeline {
  readonly store = createStore<TimelineState>(() => ({
    isLoaded: false,
    messages: [],
    hasOlder: false,
    hasNewer: false,
    unreadCount: 0,
    firstUnreadSortKey: null,
  }));

  private readonly refreshTask: RetryingTask;
  private readonly subscriptions: Unsubscribe[];
  private readonly pendingChanges: ReadonlySet<string>[] = [];
  private isAtLatest = false;

  constructor(
    private readonly conversation: Conversation,
    clock: Clock,
  ) {
    this.refreshTask = new RetryingTask('refreshTimeline', clock, () =>
      this.showWindow((database, state) => this.reloadWindow(database, state)),
    );
    this.subscriptions = [
      conversation.messagesChanged.subscribe((ids) => {
        this.pendingChanges.push(ids);
        this.refreshTask.requestRun();
      }),
      observeStore(
        conversation.store,
        (record) => record.lastSeenSortKey,
        () => this.refreshTask.requestRun(),
      ),
    ];
  }

  /** While the list is scrolled to its end, a full window moves on with new messages. */
  setAtLatest(isAtLatest: boolean): void {
    this.isAtLatest = isAtLatest;
  }

  loadOlder(): Promise<void> {
    return this.showWindow((database, { messages }) =>
      loadWindow(database, messages[0]?.sortKey ?? '', PAGE_SIZE, this.getKeptCount()),
    );
  }

  loadNewer(): Promise<void> {
    return this.showWindow((database, { messages }) => {
      const olderCount = Math.max(0, this.getKeptCount() - 1);
      return loadWindow(database, messages.at(-1)?.sortKey ?? '', olderCount, PAGE_SIZE + 1);
    });
  }

  showLatest(): Promise<void> {
    return this.showWindow((database) => loadLatestWindow(database));
  }

  /** Moves the window so that it contains the message. Resolves to false when that is gone. */
  async showMessage(messageId: string): Promise<boolean> {
    if (this.store.getState().messages.some(({ id }) => id === messageId)) return true;
    const row = await findMessageRow(this.conversation.database, messageId);
    if (row) await this.showWindow((database) => loadWindowAround(database, row.sortKey));
    return row !== undefined;
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.refreshTask.stop();
  }

  /**
   * How many of the current messages stay when a page is added. A full window shrinks instead of
   * sliding, because FlashList keeps its scroll position only when the item count changes.
   */
  private getKeptCount(): number {
    const { length } = this.store.getState().messages;
    return length + PAGE_SIZE > MAX_WINDOW_SIZE ? MAX_WINDOW_SIZE / 2 : length;
  }

  private async reloadWindow(database: Database, state: TimelineState): Promise<TimelineWindow> {
    const [first] = state.messages;
    if (!first) return this.loadInitialWindow(database);

    // A short window fills up from its older end, after deletions or a restored history.
    const olderCount = Math.max(state.hasOlder ? 0 : 1, PAGE_SIZE / 2 - state.messages.length);
    const newerCount = state.hasNewer ? state.messages.length : MAX_WINDOW_SIZE;
    const reloaded = await loadWindow(database, first.sortKey, olderCount, newerCount);
    const hasOverflowed = reloaded.hasNewer && !state.hasNewer;
    if ((hasOverflowed && this.isAtLatest) || reloaded.positions.length === 0) {
      return loadLatestWindow(database, 2 * PAGE_SIZE);
    }
    return reloaded;
  }

  private async loadInitialWindow(database: Database): Promise<TimelineWindow> {
    const { lastSeenSortKey } = this.conversation.store.getState();
    const { firstSortKey } = await summarizeUnread(database, lastSeenSortKey);
    return firstSortKey ? loadWindowAround(database, firstSortKey) : loadLatestWindow(database);
  }

  private showWindow(
    selectWindow: (database: Database, state: TimelineState) => Promise<TimelineWindow>,
  ): Promise<void> {
    const { conversation, store } = this;
    // Holding the only connection serializes window changes and gives each a consistent view.
    return conversation.database.connection().execute(async (database) => {
      const { positions, hasOlder, hasNewer } = await selectWindow(database, store.getState());
      const changeCount = this.pendingChanges.length;
      const messages = await this.resolveMessages(database, positions);
      const { lastSeenSortKey } = conversation.store.getState();
      const unread = await summarizeUnread(database, lastSeenSortKey);
      this.pendingChanges.splice(0, changeCount);
      store.setState({
        isLoaded: true,
        messages,
        hasOlder,
        hasNewer,
        unreadCount: unread.count,
        firstUnreadSortKey: unread.firstSortKey,
      });
    });
  }

  /** Reads only the messages that are new to the window or have changed. */
  private async resolveMessages(
    database: Database,
    positions: TimelineWindow['positions'],
  ): Promise<Message[]> {
    const hasChanged = (id: string | null): boolean =>
      id !== null && this.pendingChanges.some((ids) => ids.has(id));
    const messageById = new Map<string, Message>();
    for (const message of this.store.getState().messages) {
      if (!hasChanged(message.id) && !hasChanged(message.replyToId)) {
        messageById.set(message.id, message);
      }
    }
    const missingIds = positions.map(({ id }) => id).filter((id) => !messageById.has(id));
    for (const message of await loadMessages(database, missingIds)) {
      messageById.set(message.id, message);
    }
    return positions.flatMap(({ id }) => messageById.get(id) ?? []);
  }
}
