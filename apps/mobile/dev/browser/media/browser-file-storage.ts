import { createStore, delMany, entries, set, type UseStore } from 'idb-keyval';
import type { FileStorage } from '../../../src/platform/media';

const TEMPORARY_DIRECTORY = '/cache';

/** Files as Blobs. Those in `documentDirectory` are also in IndexedDB, and survive a reload. */
export class BrowserFileStorage implements FileStorage {
  readonly documentDirectory = '/documents';
  /** In bytes. Lower it to simulate a full disk. */
  freeSpace = Infinity;

  private readonly blobs = new Map<string, Blob>();
  private readonly objectUrls = new Map<string, string>();
  private readonly database: UseStore;
  private readonly loaded: Promise<void>;

  constructor(namespace: string) {
    this.database = createStore(namespace, 'files');
    this.loaded = entries<string, Blob>(this.database).then((storedFiles) => {
      for (const [path, blob] of storedFiles) this.blobs.set(path, blob);
    });
  }

  /** Returns `root` and the paths of all files below it. */
  async listPaths(root = ''): Promise<string[]> {
    await this.loaded;
    return [...this.blobs.keys()].filter((path) => path === root || path.startsWith(`${root}/`));
  }

  async readBlob(path: string): Promise<Blob> {
    await this.loaded;
    const blob = this.blobs.get(path);
    if (!blob) throw new Error(`no file has the path ${path}`);
    return blob;
  }

  async writeBlob(path: string, blob: Blob): Promise<void> {
    await this.loaded;
    if (path.startsWith(this.documentDirectory)) await set(path, blob, this.database);
    this.blobs.set(path, blob);
  }

  /** Returns the new file's path. */
  async writeTemporaryBlob(blob: Blob): Promise<string> {
    const path = await this.createTemporaryPath('file');
    await this.writeBlob(path, blob);
    return path;
  }

  createTemporaryPath(fileName: string): Promise<string> {
    return Promise.resolve(`${TEMPORARY_DIRECTORY}/${crypto.randomUUID()}/${fileName}`);
  }

  deleteTemporaryFiles(): Promise<void> {
    return this.deletePath(TEMPORARY_DIRECTORY);
  }

  async getFileSize(path: string): Promise<number> {
    return (await this.readBlob(path)).size;
  }

  async readBytes(path: string, offset: number, length: number): Promise<Uint8Array> {
    const blob = await this.readBlob(path);
    return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
  }

  appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    return this.writeBlob(path, new Blob([this.blobs.get(path) ?? '', bytes.slice()]));
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    await this.writeBlob(destinationPath, await this.readBlob(sourcePath));
    await this.deletePath(sourcePath);
  }

  async deletePath(root: string): Promise<void> {
    const paths = await this.listPaths(root);
    for (const path of paths) {
      URL.revokeObjectURL(this.objectUrls.get(path) ?? '');
      this.objectUrls.delete(path);
      this.blobs.delete(path);
    }
    await delMany(paths, this.database);
  }

  async listFileNames(directory: string): Promise<string[]> {
    return (await this.listPaths(directory)).map((path) => path.slice(directory.length + 1));
  }

  getFreeSpace(): Promise<number> {
    return Promise.resolve(this.freeSpace);
  }

  getFileUri(path: string): string {
    const url =
      this.objectUrls.get(path) ?? URL.createObjectURL(this.blobs.get(path) ?? new Blob());
    this.objectUrls.set(path, url);
    return url;
  }
}
