import {
  clearDeletedAttachments,
  hasAttachment,
  listMessageIds,
  loadVoiceDraft,
} from '../database/attachment-queries';
import type { Database } from '../database/schema';
import type { Platform } from '../platform';
import type { FileStorage } from '../platform/media';
import { splitIntoChunks } from '../utils/arrays';
import { logRejection } from '../utils/errors';
import { Mutex } from '../utils/mutex';
import { RetryingTask } from '../utils/retrying-task';
import { SECOND_MS } from '../utils/time';
import { Timer } from '../utils/timer';
import { DecryptedCopies } from './decrypted-copies';

/** The search for orphans lists every file, so it stays out of the launch. */
export const ORPHAN_SEARCH_DELAY_MS = 20 * SECOND_MS;

const DELETION_BATCH_SIZE = 100;

function getAccountDirectory(files: FileStorage, accountId: string): string {
  return `${files.documentDirectory}/attachments/${accountId}`;
}

export function deleteAccountAttachments(files: FileStorage, accountId: string): Promise<void> {
  return files.deletePath(getAccountDirectory(files, accountId));
}

/** The account's files. Each is stored as its encrypted blob, under the id of its message. */
export class AttachmentStorage {
  readonly copies: DecryptedCopies;

  private readonly files: FileStorage;
  private readonly database: Database;
  private readonly directory: string;
  /** Keeps a file that is stored, but whose row is not yet, from being deleted as an orphan. */
  private readonly mutex = new Mutex();
  private readonly cleanupTask: RetryingTask;
  private readonly orphanTimer: Timer;

  constructor(platform: Platform, account: { accountId: string; database: Database }) {
    const { files, clock } = platform;
    this.files = files;
    this.database = account.database;
    this.directory = getAccountDirectory(files, account.accountId);
    this.copies = new DecryptedCopies(platform, (id) => this.getBlobPath(id));
    this.cleanupTask = new RetryingTask('deleteFiles', clock, () => this.deleteRemovedFiles());
    this.orphanTimer = new Timer(clock, () => logRejection('deleteOrphans', this.deleteOrphans()));

    this.requestCleanup();
    this.orphanTimer.start(ORPHAN_SEARCH_DELAY_MS);
  }

  getBlobPath(id: string): string {
    return `${this.directory}/${id}`;
  }

  /** Moves a temporary blob into storage, and keeps it only if a row names it after `saveRow`. */
  storeBlob(id: string, temporaryPath: string, saveRow: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.files.moveFile(temporaryPath, this.getBlobPath(id));
      await saveRow().finally(() => this.deleteIfUnreferenced(id));
    });
  }

  async deleteIfUnreferenced(id: string): Promise<void> {
    if (await hasAttachment(this.database, id)) return;
    if ((await loadVoiceDraft(this.database))?.id !== id) await this.deleteFiles(id);
  }

  /** Deletes the files of attachments whose rows were deleted. */
  requestCleanup(): void {
    this.cleanupTask.requestRun();
  }

  stop(): void {
    this.cleanupTask.stop();
    this.orphanTimer.stop();
    this.copies.stop();
  }

  private async deleteFiles(id: string): Promise<void> {
    await this.copies.deleteCopy(id);
    await this.files.deletePath(this.getBlobPath(id));
  }

  private async deleteRemovedFiles(): Promise<void> {
    const removedIds = await listMessageIds(this.database, 'deletedAttachments');
    for (const ids of splitIntoChunks(removedIds, DELETION_BATCH_SIZE)) {
      await Promise.all(ids.map((id) => this.deleteFiles(id)));
      await clearDeletedAttachments(this.database, ids);
    }
  }

  /** An orphan remains when the app is killed between storing a file and saving its row. */
  private deleteOrphans(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const referencedIds = new Set(await listMessageIds(this.database, 'attachments'));
      for (const id of await this.files.listFileNames(this.directory)) {
        if (!referencedIds.has(id)) await this.deleteIfUnreferenced(id);
      }
    });
  }
}
