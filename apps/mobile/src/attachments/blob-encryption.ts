import {
  decryptChunk,
  encryptChunk,
  type FileSecret,
  generateFileSecret,
  getBlobLength,
  listChunks,
} from '@twonook/crypto';
import { v4 as generateUuid } from 'uuid';
import type { MediaPlatform } from '../platform/media';
import { assertFileSize, AttachmentError } from './attachment-error';
import { type ByteSource, openFileSource } from './byte-source';
import { createTemporaryFile } from './temporary-files';

export type EncryptionPlatform = Pick<MediaPlatform, 'files' | 'chunkCipher'>;

/** Everything that is needed to fetch and decrypt one blob. */
export interface BlobReference extends FileSecret {
  blobKey: string;
  /** Of the content, without padding and tags. */
  size: number;
}

export interface EncryptedBlob {
  reference: BlobReference;
  path: string;
}

/** Writes a temporary file, which the caller moves or deletes. Memory holds one chunk at a time. */
export async function encryptBlob(
  { files, chunkCipher }: EncryptionPlatform,
  source: ByteSource,
): Promise<EncryptedBlob> {
  assertFileSize(source.size);
  const reference = { ...generateFileSecret(), blobKey: generateUuid(), size: source.size };
  const file = { name: 'blob', size: getBlobLength(source.size) };
  const path = await createTemporaryFile(files, file, async (blobPath) => {
    for (const chunk of listChunks(source.size)) {
      const content = await source.readBytes(chunk.fileOffset, chunk.fileLength);
      await files.appendBytes(blobPath, encryptChunk(chunkCipher, reference, chunk, content));
    }
  });
  return { reference, path };
}

/** Passes each authenticated chunk to `onContent`. The content is whole only once this resolves. */
export async function decryptBlob(
  { files, chunkCipher }: EncryptionPlatform,
  { reference, path }: EncryptedBlob,
  onContent: (content: Uint8Array) => Promise<void> | void,
): Promise<void> {
  const blob = await openFileSource(files, path);
  const expectedLength = getBlobLength(reference.size);
  if (blob.size !== expectedLength) {
    const detail = `the blob has ${blob.size} bytes, expected ${expectedLength}`;
    throw new AttachmentError('blob_corrupted', detail);
  }
  for (const chunk of listChunks(reference.size)) {
    const ciphertext = await blob.readBytes(chunk.blobOffset, chunk.blobLength);
    const content = decryptChunk(chunkCipher, reference, chunk, ciphertext);
    if (!content) {
      throw new AttachmentError('blob_corrupted', `chunk ${chunk.index} failed authentication`);
    }
    await onContent(content);
  }
}

export function verifyBlob(platform: EncryptionPlatform, blob: EncryptedBlob): Promise<void> {
  return decryptBlob(platform, blob, () => undefined);
}
