import { isDeepStrictEqual } from 'node:util';
import {
  getChat,
  getSession,
  signIn,
  type TestLogin,
  waitForChat,
  waitForPartner,
} from '../../dev/test-logins';
import { waitForState } from '../../dev/wait-for-state';
import type { Message } from '../../src/database/message';
import type { AppState } from '../../src/platform/device';
import {
  type ChatServices,
  createServices,
  type Services,
  type SessionServices,
} from '../../src/services';
import { AppProcess } from './app-process';
import { NetworkLink } from './network-link';
import { TestDevice } from './test-device';

interface RunningApp {
  appProcess: AppProcess;
  services: Services;
}

/** The app's real services on a TestDevice, without screens. */
export class TestClient {
  readonly device = new TestDevice(() => `http://127.0.0.1:${this.serverPort}`);
  private app: RunningApp | null = null;

  constructor(
    readonly login: TestLogin,
    /** Read at each launch. */
    public serverPort: number,
  ) {}

  get services(): Services {
    return this.getRunningApp().services;
  }

  get link(): NetworkLink {
    return this.getRunningApp().appProcess.link;
  }

  get session(): SessionServices {
    return getSession(this.services);
  }

  get chat(): ChatServices {
    return getChat(this.services);
  }

  get pairId(): string {
    return this.chat.conversation.store.getState().pairId;
  }

  /** Resolves when the stored session and conversation, if any, are open. */
  async launch(): Promise<void> {
    const appProcess = new AppProcess(await NetworkLink.open(this.serverPort));
    appProcess.link.setOffline(!this.device.network.getState().isConnected);
    const services = createServices(this.device.createPlatform(appProcess));
    this.app = { appProcess, services };

    await waitForState(services.account.store, (account) => account.status !== 'loading');
    const session = services.session.getState();
    if (!session?.deviceKey.store.getState().ownKey) return;
    await waitForState(session.pairing.store, (pairing) => pairing.status !== 'loading');
    if (session.chat.getState()) await waitForChat(services);
  }

  /** Ends the process at once: an open transaction is lost, and nothing more is sent or stored. */
  kill(): void {
    if (!this.app) return;
    this.app.appProcess.kill();
    this.device.databaseStorage.closeConnections();
    // Releases listeners and Socket.IO's timers. It may never resolve, since storage is cut off.
    void this.app.services.stop();
    this.app = null;
  }

  async relaunch(): Promise<void> {
    this.kill();
    await this.launch();
  }

  /** Leaves the app running and signed out. */
  async reinstall(): Promise<void> {
    this.kill();
    this.device.uninstallApp();
    await this.launch();
  }

  async signIn({ name, email } = this.login): Promise<void> {
    await signIn(this.services, email);
    await this.session.profile.updateProfile({ name });
  }

  /** Resolves when each side has the other's profile. */
  async pairWith(partner: TestClient): Promise<void> {
    const { code } = await this.session.pairing.createCode();
    await partner.session.pairing.joinPair(code);
    await Promise.all([waitForPartner(this.services), waitForPartner(partner.services)]);
  }

  setOffline(isOffline: boolean): void {
    this.app?.appProcess.link.setOffline(isOffline);
    this.device.network.setState({ isConnected: !isOffline });
  }

  setAppStatus(status: AppState['status']): void {
    this.device.appState.setState({ status });
  }

  /** Returns the timeline's window, oldest first. */
  getMessages(): Message[] {
    return this.chat.timeline.store.getState().messages;
  }

  getTexts(): string[] {
    return this.getMessages().flatMap(({ body }) => body ?? []);
  }

  /** Resolves to the first message in the timeline whose fields equal `expected`. */
  waitForMessage(expected: Partial<Message>): Promise<Message> {
    return waitForState(this.chat.timeline.store, ({ messages }) =>
      messages.find((message) => isDeepStrictEqual(message, { ...message, ...expected })),
    );
  }

  /** Reports the timeline's current messages as on screen. */
  viewMessages(): void {
    this.chat.readTracker.setVisibleMessages(this.getMessages().map(({ id }) => id));
  }

  private getRunningApp(): RunningApp {
    if (!this.app) throw new Error(`The app of ${this.login.name} is not running`);
    return this.app;
  }
}
