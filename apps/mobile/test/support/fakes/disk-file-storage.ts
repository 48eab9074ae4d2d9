import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, rmSync } from 'node:fs';
import { appendFile, mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { FileStorage } from '../../../src/platform/media';

/** A phone's files in a directory of their own, which exists from the first write on. */
export class DiskFileStorage implements FileStorage {
  readonly rootDirectory = join(tmpdir(), `twonook-phone-${randomUUID()}`);
  readonly documentDirectory = join(this.rootDirectory, 'documents');
  readonly temporaryDirectory = join(this.rootDirectory, 'cache');
  /** In bytes. Lower it to simulate a full disk. */
  freeSpace = Infinity;

  /** Returns the paths of all files below `directory`. */
  listPaths(directory = this.rootDirectory): string[] {
    if (!existsSync(directory)) return [];
    return readdirSync(directory, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => join(entry.parentPath, entry.name));
  }

  /** Returns the new file's path. */
  async writeTemporaryFile(content: Uint8Array | string): Promise<string> {
    const path = await this.createTemporaryPath('file');
    await writeFile(path, content);
    return path;
  }

  deleteAllFiles(): void {
    rmSync(this.rootDirectory, { recursive: true, force: true, maxRetries: 3 });
  }

  async createTemporaryPath(fileName: string): Promise<string> {
    const directory = join(this.temporaryDirectory, randomUUID());
    await mkdir(directory, { recursive: true });
    return `${directory}/${fileName}`;
  }

  deleteTemporaryFiles(): Promise<void> {
    return this.deletePath(this.temporaryDirectory);
  }

  async getFileSize(path: string): Promise<number> {
    return (await stat(path)).size;
  }

  async readBytes(path: string, offset: number, length: number): Promise<Uint8Array> {
    const file = await open(path);
    try {
      const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
      return buffer.subarray(0, bytesRead);
    } finally {
      await file.close();
    }
  }

  async appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    if (bytes.length > this.freeSpace) throw new Error('ENOSPC: no space left on device');
    await appendFile(path, bytes);
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    await mkdir(dirname(destinationPath), { recursive: true });
    await rename(sourcePath, destinationPath);
  }

  deletePath(path: string): Promise<void> {
    return rm(path, { recursive: true, force: true });
  }

  async listFileNames(directory: string): Promise<string[]> {
    return existsSync(directory) ? readdir(directory) : [];
  }

  async getFreeSpace(): Promise<number> {
    return this.freeSpace;
  }

  getFileUri(path: string): string {
    return pathToFileURL(path).href;
  }
}
