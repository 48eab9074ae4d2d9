import type { HttpClient } from '../api/http-client';
import type { SocketClient } from '../api/socket-client';
import type { AttachmentServices } from '../attachments/attachment-services';
import type { Conversation } from '../messaging/conversation';
import type { Platform } from '../platform';

export interface HistoryContext {
  platform: Platform;
  conversation: Conversation;
  http: HttpClient;
  socket: SocketClient;
  attachments: Pick<AttachmentServices, 'blobs' | 'storage'>;
}
