import type { SignedInAccount } from '../account/account-service';
import type { SocketClient } from '../api/socket-client';
import type { Conversation } from '../messaging/conversation';
import type { MessageService } from '../messaging/message-service';
import type { Platform } from '../platform';
import { logRejection } from '../utils/errors';
import { EventChannel } from '../utils/event-channel';
import { type ReadonlyStore, stopAll, type Stoppable } from '../utils/store';
import { AttachmentSender } from './attachment-sender';
import type { AttachmentStorage } from './attachment-storage';
import { BlobClient } from './blob-client';
import { TransferService } from './transfer-service';
import { VoicePlayer } from './voice/voice-player';
import { VoiceRecorder } from './voice/voice-recorder';

export interface AttachmentContext {
  platform: Platform;
  account: SignedInAccount;
  socket: SocketClient;
  storage: AttachmentStorage;
  conversation: Conversation;
  messages: MessageService;
  callStore: ReadonlyStore<{ call: object | null }>;
}

export interface AttachmentServices extends Stoppable {
  storage: AttachmentStorage;
  blobs: BlobClient;
  sender: AttachmentSender;
  transfers: TransferService;
  voicePlayer: VoicePlayer;
  voiceRecorder: VoiceRecorder;
  /** A call began, or the app left the foreground. */
  interrupted: EventChannel;
}

export function startAttachmentServices(context: AttachmentContext): AttachmentServices {
  const { platform, storage, conversation } = context;
  const blobs = new BlobClient(platform, context.account.credentials);
  const sender = new AttachmentSender(platform, storage, context.messages);
  const transfers = new TransferService({ ...context, blobs });
  const voicePlayer = new VoicePlayer(platform.audioPlayer, storage.copies, conversation);
  const voiceRecorder = new VoiceRecorder({ ...context, voicePlayer });
  const interrupted = new EventChannel();

  const subscriptions = [
    interrupted.subscribe(() => logRejection('stopRecording', voiceRecorder.stopRecording())),
    conversation.messagesChanged.subscribe(() => storage.requestCleanup()),
    // `inactive` counts too: on iOS, it is all that the app learns of a phone call.
    platform.appState.subscribe(({ status }) => {
      if (status !== 'active') interrupted.emit();
    }),
    context.callStore.subscribe(({ call }, previousState) => {
      if (!call || call === previousState.call) return;
      interrupted.emit();
      logRejection('pausePlayback', voicePlayer.pausePlayback());
    }),
  ];

  function stop(): void {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    stopAll([transfers, voiceRecorder, voicePlayer]);
    // Unpairing deletes every attachment and then stops the chat. The storage outlives it.
    storage.requestCleanup();
  }
  return { storage, blobs, sender, transfers, voicePlayer, voiceRecorder, interrupted, stop };
}
