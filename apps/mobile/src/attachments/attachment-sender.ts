import { v4 as generateUuid } from 'uuid';
import type { AttachmentType } from '../database/message';
import type { MessageService, NewAttachmentMessage } from '../messaging/message-service';
import type { MediaFile, MediaPlatform, PickedDocument } from '../platform/media';
import { EventChannel } from '../utils/event-channel';
import { assertFileSize } from './attachment-error';
import type { AttachmentStorage } from './attachment-storage';
import { encryptBlob } from './blob-encryption';
import { openFileSource } from './byte-source';
import { type PreparedContent, prepareMedia } from './prepare-media';
import { assertFreeSpace } from './temporary-files';

export type SendOptions = Pick<NewAttachmentMessage, 'caption' | 'replyToId'>;

/** Encrypts a file into storage and queues its message. Each method returns the message's id. */
export class AttachmentSender {
  readonly messageQueued = new EventChannel();

  constructor(
    private readonly platform: MediaPlatform,
    private readonly storage: AttachmentStorage,
    private readonly messages: MessageService,
  ) {}

  /** Sends a copy of `media` without its location. The caller still owns the file. */
  async sendMedia(media: MediaFile, options: SendOptions = {}): Promise<string> {
    assertFileSize(media.size);
    const content = await prepareMedia(this.platform, media);
    return this.sendContent(media.type, content, options);
  }

  /** A document keeps its exact bytes, including any metadata. */
  async sendDocument(picked: PickedDocument, options: SendOptions = {}): Promise<string> {
    const { files } = this.platform;
    const { name, mimeType, size } = picked;
    assertFileSize(size ?? 0);
    // The copy and its blob exist at the same time.
    await assertFreeSpace(files, 2 * (size ?? 0));
    const path = await picked.copyToTemporaryFile();
    try {
      const source = await openFileSource(files, path);
      return await this.sendContent('file', { source, details: { name, mimeType } }, options);
    } finally {
      await files.deletePath(path);
    }
  }

  private async sendContent(
    type: AttachmentType,
    { source, details }: PreparedContent,
    options: SendOptions,
  ): Promise<string> {
    const id = generateUuid();
    const { reference, path } = await encryptBlob(this.platform, source);
    const message = { ...options, id, type, attachment: { ...reference, ...details } };
    await this.storage.storeBlob(id, path, () => this.messages.sendAttachment(message));
    this.messageQueued.emit();
    return id;
  }
}
