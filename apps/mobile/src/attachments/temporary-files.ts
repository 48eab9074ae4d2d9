import type { FileStorage } from '../platform/media';
import { AttachmentError } from './attachment-error';

/** Left free for the database, so that text still works when a file does not fit. */
const RESERVED_SPACE = 10_000_000;

export async function assertFreeSpace(files: FileStorage, size: number): Promise<void> {
  const freeSpace = await files.getFreeSpace();
  if (freeSpace < size + RESERVED_SPACE) {
    throw new AttachmentError('disk_full', `size ${size} does not fit in ${freeSpace} free bytes`);
  }
}

/** Returns the path of a new file that `writeFile` filled. A failure leaves no partial file. */
export async function createTemporaryFile(
  files: FileStorage,
  { name, size }: { name: string; size: number },
  writeFile: (path: string) => Promise<void>,
): Promise<string> {
  await assertFreeSpace(files, size);
  const path = await files.createTemporaryPath(name);
  try {
    await writeFile(path);
    return path;
  } catch (error) {
    await files.deletePath(path);
    // The platforms have no common error code for a disk that filled up during the write.
    await assertFreeSpace(files, size);
    throw error;
  }
}
