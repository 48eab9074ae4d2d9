import type { StoredFile } from '../database/attachment-queries';
import type { Platform } from '../platform';
import { logRejection } from '../utils/errors';
import { Mutex } from '../utils/mutex';
import { MINUTE_MS } from '../utils/time';
import { Timer } from '../utils/timer';
import { decryptBlob } from './blob-encryption';
import { getDecryptedFileName } from './file-names';
import { createTemporaryFile } from './temporary-files';

/** Lets the user scroll back without a second decryption, and another app read a shared file. */
export const UNUSED_COPY_TIMEOUT_MS = MINUTE_MS;

export interface CopyLease {
  path: Promise<string>;
  release: () => void;
}

interface CopyEntry {
  /** Orders the decryption and the deletion of this copy. */
  mutex: Mutex;
  path: string | null;
  leases: Set<symbol>;
  deletionTimer: Timer;
}

/** Plaintext files in the cache, which exist only while something holds a lease on them. */
export class DecryptedCopies {
  private readonly entries = new Map<string, CopyEntry>();

  constructor(
    private readonly platform: Pick<Platform, 'files' | 'chunkCipher' | 'clock'>,
    private readonly getBlobPath: (id: string) => string,
  ) {}

  acquireCopy(file: StoredFile): CopyLease {
    const entry = this.entries.get(file.id) ?? this.createEntry(file.id);
    const lease = Symbol();
    entry.leases.add(lease);
    entry.deletionTimer.stop();
    return {
      path: entry.mutex.runExclusive(async () => (entry.path ??= await this.decryptFile(file))),
      release: () => {
        entry.leases.delete(lease);
        if (entry.leases.size === 0) entry.deletionTimer.start(UNUSED_COPY_TIMEOUT_MS);
      },
    };
  }

  async runWithCopy(file: StoredFile, task: (path: string) => Promise<void>): Promise<void> {
    const { path, release } = this.acquireCopy(file);
    await path.then(task).finally(release);
  }

  /** Deletes the copy even while it is leased. */
  async deleteCopy(id: string): Promise<void> {
    const entry = this.entries.get(id);
    if (!entry) return;
    this.entries.delete(id);
    entry.deletionTimer.stop();
    await entry.mutex.runExclusive(async () => {
      if (entry.path) await this.platform.files.deletePath(entry.path);
    });
  }

  stop(): void {
    for (const id of [...this.entries.keys()]) logRejection('deleteCopy', this.deleteCopy(id));
  }

  private createEntry(id: string): CopyEntry {
    const deletionTimer = new Timer(this.platform.clock, () =>
      logRejection('deleteCopy', this.deleteCopy(id)),
    );
    const entry = { mutex: new Mutex(), path: null, leases: new Set<symbol>(), deletionTimer };
    this.entries.set(id, entry);
    return entry;
  }

  private decryptFile(file: StoredFile): Promise<string> {
    const { files } = this.platform;
    const blob = { reference: file.attachment, path: this.getBlobPath(file.id) };
    const copy = { name: getDecryptedFileName(file), size: file.attachment.size };
    return createTemporaryFile(files, copy, (path) =>
      decryptBlob(this.platform, blob, (content) => files.appendBytes(path, content)),
    );
  }
}
