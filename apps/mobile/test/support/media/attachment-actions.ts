import { readFileSync } from 'node:fs';
import { waitForState } from '../../../dev/wait-for-state';
import type { TransferState } from '../../../src/database/attachment';
import {
  type AttachmentMessage,
  isAttachmentMessage,
} from '../../../src/database/attachment-queries';
import type { MediaFile } from '../../../src/platform/media';
import type { TestClient } from '../test-client';

export function sendFile(
  client: TestClient,
  content: Buffer | string,
  name = 'notes.txt',
): Promise<string> {
  return client.chat.attachments.sender.sendDocument({
    name,
    mimeType: 'application/octet-stream',
    size: Buffer.byteLength(content),
    copyToTemporaryFile: () => client.device.media.files.writeTemporaryFile(content),
  });
}

export async function sendMedia(
  client: TestClient,
  type: MediaFile['type'],
  content: Buffer,
): Promise<string> {
  const path = await client.device.media.files.writeTemporaryFile(content);
  const mimeType = type === 'image' ? 'image/jpeg' : 'video/mp4';
  return client.chat.attachments.sender.sendMedia({ type, path, mimeType, size: content.length });
}

export function waitForAttachment(
  client: TestClient,
  id: string,
  transferState: TransferState = 'complete',
): Promise<AttachmentMessage> {
  return waitForState(client.chat.timeline.store, ({ messages }) =>
    messages
      .filter(isAttachmentMessage)
      .find((message) => message.id === id && message.attachment.transferState === transferState),
  );
}

/** Waits for the download, and returns the decrypted content. */
export async function readAttachment(client: TestClient, id: string): Promise<Buffer> {
  const message = await waitForAttachment(client, id);
  const { path, release } = client.chat.attachments.storage.copies.acquireCopy(message);
  return readFileSync(await path.finally(release));
}

/** Returns the path of every file on the phone, encrypted or not. */
export function listFiles(client: TestClient): string[] {
  return client.device.media.files.listPaths();
}
