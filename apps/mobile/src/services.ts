import { AccountService, type SignedInAccount } from './account/account-service';
import { DeviceKeyService } from './account/device-key-service';
import { startLocaleSync } from './account/locale-sync';
import { ProfileService } from './account/profile-service';
import { SocketClient } from './api/socket-client';
import { AppLockService } from './app-lock/app-lock-service';
import {
  type AttachmentServices,
  startAttachmentServices,
} from './attachments/attachment-services';
import { AttachmentStorage } from './attachments/attachment-storage';
import { CallService } from './calls/call-service';
import { HistoryService } from './history/history-service';
import { LocalizationService } from './i18n/localization-service';
import type { Conversation } from './messaging/conversation';
import { DeliveryService } from './messaging/delivery-service';
import { startKeyRenewal } from './messaging/keys/key-renewal';
import { VerificationService } from './messaging/keys/verification-service';
import { MessageService } from './messaging/message-service';
import { startProfileSharing } from './messaging/profile-sharing';
import { startExpiry } from './messaging/time/expiry';
import { ReadTracker } from './messaging/timeline/read-tracker';
import { Timeline } from './messaging/timeline/timeline';
import { TypingService } from './messaging/typing-service';
import { startMissedCallNotifications } from './notifications/missed-calls';
import { startPushCleanup, startPushRegistration } from './notifications/push-registration';
import { startPushSync } from './notifications/push-sync';
import { PairingService } from './pairing/pairing-service';
import type { Platform } from './platform';
import { PreferencesService } from './preferences/preferences-service';
import { SearchService } from './search/search-service';
import { SubscriptionService } from './subscription/subscription-service';
import { logRejection } from './utils/errors';
import { createScope, type ReadonlyStore, stopAll, type Stoppable } from './utils/store';

/** Live as long as the process. */
export interface Services {
  platform: Platform;
  preferences: PreferencesService;
  localization: LocalizationService;
  appLock: AppLockService;
  account: AccountService;
  session: ReadonlyStore<SessionServices | null>;
  /** Stops all work and closes the database. */
  stop(): Promise<void>;
}

/** Live from sign-in to sign-out. */
export interface SessionServices extends Stoppable {
  account: SignedInAccount;
  socket: SocketClient;
  profile: ProfileService;
  deviceKey: DeviceKeyService;
  pairing: PairingService;
  attachmentStorage: AttachmentStorage;
  subscription: SubscriptionService;
  chat: ReadonlyStore<ChatServices | null>;
}

/** Live as long as the conversation. */
export interface ChatServices extends Stoppable {
  conversation: Conversation;
  delivery: DeliveryService;
  messages: MessageService;
  attachments: AttachmentServices;
  timeline: Timeline;
  readTracker: ReadTracker;
  search: SearchService;
  typing: TypingService;
  verification: VerificationService;
  calls: CallService;
  history: HistoryService;
}

type AppScope = Omit<Services, 'session' | 'stop'>;
type SessionScope = Omit<SessionServices, 'chat' | 'stop'>;

function startChat(app: AppScope, session: SessionScope, conversation: Conversation): ChatServices {
  const { platform } = app;
  const { socket, pairing, profile, subscription } = session;
  const { http } = session.account;
  const refreshPair = (): Promise<void> => pairing.refreshPair();
  const delivery = new DeliveryService({ conversation, socket, platform, refreshPair });
  const { receiver } = delivery;
  const messages = new MessageService(conversation, socket);
  const timeline = new Timeline(conversation, platform.clock);
  const readTracker = new ReadTracker(conversation, timeline, app.appLock.store, platform);
  const typing = new TypingService(conversation, socket, platform.clock, receiver);
  const search = new SearchService(conversation, platform.clock);
  const verification = new VerificationService(conversation);
  const calls = new CallService({ platform, conversation, socket, http, receiver, subscription });
  const attachments = startAttachmentServices({
    platform,
    account: session.account,
    storage: session.attachmentStorage,
    socket,
    conversation,
    messages,
    callStore: calls.store,
  });
  const history = new HistoryService({ platform, conversation, socket, http, attachments });

  const running = { attachments, calls, delivery, history, timeline, readTracker, search, typing };
  const backgroundTasks = [
    startProfileSharing(conversation, profile.store, platform),
    startKeyRenewal(conversation, platform.clock),
    startPushSync(platform.push, delivery),
    startExpiry(conversation, receiver, platform),
    startMissedCallNotifications(calls.callMissed, app.localization, platform),
  ];
  const stop = (): void => stopAll([...Object.values(running), ...backgroundTasks]);
  return { ...running, conversation, messages, verification, stop };
}

function startSession(app: AppScope, account: SignedInAccount): SessionServices {
  const { platform } = app;
  const { clock } = platform;
  const socket = new SocketClient(platform, account.credentials);
  const profile = new ProfileService(account);
  const deviceKey = new DeviceKeyService(account, socket, clock);
  const pairing = new PairingService({ account, socket, clock, deviceKeyStore: deviceKey.store });
  const subscription = new SubscriptionService(account, socket, platform);
  const attachmentStorage = new AttachmentStorage(platform, account);

  const running = { attachmentStorage, pairing, subscription, socket };
  const backgroundTasks = [
    startPushRegistration(account.http, socket, platform),
    startLocaleSync(account.http, app.localization.store, clock),
  ];
  const session = { ...running, account, profile, deviceKey };
  const chat = createScope(
    pairing.store,
    (state) => state.conversation,
    (conversation) => startChat(app, session, conversation),
  );
  const stop = (): void => stopAll([chat, ...Object.values(running), ...backgroundTasks]);
  return { ...session, chat, stop };
}

/** Starts the app's services. They run outside React, because a ring can launch the app unseen. */
export function createServices(platform: Platform): Services {
  const preferences = new PreferencesService(platform.preferenceStorage);
  const localization = new LocalizationService(platform, preferences);
  const appLock = new AppLockService(platform);
  const account = new AccountService(platform);
  const pushCleanup = startPushCleanup(account.store, platform.push);

  // A killed process leaves its decrypted copies behind.
  logRejection('deleteTemporaryFiles', platform.files.deleteTemporaryFiles());

  const app = { platform, preferences, localization, appLock, account };
  const session = createScope(
    account.store,
    (state) => state.account,
    (signedInAccount) => startSession(app, signedInAccount),
  );
  void account.restoreSession();

  return {
    ...app,
    session,
    stop(): Promise<void> {
      stopAll([session, pushCleanup, appLock, localization]);
      return account.stop();
    },
  };
}
