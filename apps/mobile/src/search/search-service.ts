import type { Database } from '../database/schema';
import { listUnindexedMessages } from '../database/search-queries';
import type { Conversation } from '../messaging/conversation';
import type { Clock } from '../platform/clock';
import { logRejection } from '../utils/errors';
import type { Unsubscribe } from '../utils/store';
import { SECOND_MS } from '../utils/time';
import { Timer } from '../utils/timer';
import { indexNextBatch, queryLinkMessages, queryMessages, type MessagePage } from './search-index';

/** Indexing waits for this long a pause in changes, so that it never competes with a backlog. */
const IDLE_DELAY_MS = 2 * SECOND_MS;
const BATCH_DELAY_MS = 50;

/** Searches the history on this phone. */
export class SearchService {
  private readonly indexTimer: Timer;
  private readonly unsubscribe: Unsubscribe;
  /** False from a change, or from `stop`, until the timer fires. */
  private isIdle = false;

  constructor(
    private readonly conversation: Conversation,
    clock: Clock,
  ) {
    this.indexTimer = new Timer(clock, () => logRejection('indexMessages', this.indexWhileIdle()));
    this.indexTimer.start(IDLE_DELAY_MS);
    this.unsubscribe = conversation.messagesChanged.subscribe(() => {
      this.isIdle = false;
      this.indexTimer.start(IDLE_DELAY_MS);
    });
  }

  /** Finds the texts and captions that contain every word of `query`. */
  findMessages(query: string, cursor?: number): Promise<MessagePage> {
    return this.runQuery((database) => queryMessages(database, query, cursor));
  }

  listLinkMessages(cursor?: number): Promise<MessagePage> {
    return this.runQuery((database) => queryLinkMessages(database, cursor));
  }

  stop(): void {
    this.isIdle = false;
    this.unsubscribe();
    this.indexTimer.stop();
  }

  private async runQuery(
    query: (database: Database) => Promise<MessagePage>,
  ): Promise<MessagePage> {
    let hasMore = true;
    while (hasMore) hasMore = await this.indexBatch();
    // Holding the connection keeps an edit from landing between the match and the read.
    return this.conversation.database.connection().execute(query);
  }

  private async indexWhileIdle(): Promise<void> {
    this.isIdle = true;
    const hasMore = await this.indexBatch();
    if (hasMore && this.isIdle) this.indexTimer.start(BATCH_DELAY_MS);
  }

  private async indexBatch(): Promise<boolean> {
    const { conversation } = this;
    // A transaction costs a disk sync even when it has nothing to index.
    if ((await listUnindexedMessages(conversation.database, 1)).length === 0) return false;
    return conversation.runTransaction(({ database }) => indexNextBatch(database));
  }
}
