import type { Locator, Page } from '@playwright/test';
import { createInstance, type i18n as I18n } from 'i18next';
import type { DeviceState } from '../../../dev/browser/device-state';
import type { TestLogin } from '../../../dev/test-logins';
import type { PermissionName, PermissionStatus } from '../../../src/platform/permissions';
import { captureScreen } from './capture-screen';

type TranslationValues = Record<string, string | number>;

const LONG_PRESS_DURATION_MS = 900;

/** One user's phone: phone.html in a browser context of its own. */
export class TestPhone {
  private readonly i18n: I18n = createInstance();

  constructor(
    readonly page: Page,
    readonly login: TestLogin,
  ) {}

  /** Launches the app. On a phone where it runs, kills it first and keeps its storage. */
  async launch(): Promise<void> {
    await this.page.goto('phone.html');
    await this.loadTranslations();
  }

  /** Leaves the phone on without the app, until `launch` or `window.phone.launchApp`. */
  async kill(): Promise<void> {
    await this.page.goto('phone.html?launch=manual');
  }

  /** Makes `t` follow the language that the app shows now. */
  async loadTranslations(): Promise<void> {
    await this.page.waitForFunction(
      () => window.phone.services.localization.store.getState().isReady,
    );
    const options = await this.page.evaluate(() => {
      const { i18n } = window.phone.services.localization;
      return { lng: i18n.language, resources: i18n.store.data };
    });
    // The app wraps each value in directional isolates when the language is right to left.
    const escape = (value: string): string =>
      this.i18n.dir() === 'rtl' ? `\u2068${value}\u2069` : value;
    await this.i18n.init({ ...options, fallbackLng: 'en', interpolation: { escape } });
  }

  t(key: string, values: TranslationValues = {}): string {
    if (!this.i18n.exists(key, values)) throw new Error(`Translation key ${key} does not exist`);
    return this.i18n.t(key, key, values);
  }

  getText(key: string, values?: TranslationValues): Locator {
    return this.page.getByText(this.t(key, values)).filter({ visible: true });
  }

  getByRole(
    role: Parameters<Page['getByRole']>[0],
    key: string,
    values?: TranslationValues,
  ): Locator {
    return this.page.getByRole(role, { name: this.t(key, values), exact: true });
  }

  getButton(key: string, values?: TranslationValues): Locator {
    return this.getByRole('button', key, values);
  }

  getField(key: string, values?: TranslationValues): Locator {
    return this.getByRole('textbox', key, values);
  }

  async longPress(locator: Locator): Promise<void> {
    await locator.click({ delay: LONG_PRESS_DURATION_MS });
  }

  async pasteText(field: Locator, text: string): Promise<void> {
    await field.focus();
    await this.page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);
    await field.press('ControlOrMeta+V');
  }

  /** Signs in through the services. An unpaired account is then on the pairing screen. */
  async signIn(): Promise<void> {
    await this.page.evaluate(async ({ name, email }) => {
      await window.phone.signIn(email);
      await window.phone.session.profile.updateProfile({ name });
    }, this.login);
  }

  /** Pairs through the services, and resolves when both phones show the chat. Signs in if needed. */
  async pairWith(partner: TestPhone): Promise<void> {
    await Promise.all([this.prepareToPair(), partner.prepareToPair()]);
    const { code } = await this.page.evaluate(() => window.phone.session.pairing.createCode());
    await partner.page.evaluate((text) => window.phone.session.pairing.joinPair(text), code);
    await Promise.all([this.waitForChat(), partner.waitForChat()]);
  }

  getPairId(): Promise<string> {
    return this.page.evaluate(() => window.phone.chat.conversation.store.getState().pairId);
  }

  /** Sends through the services, without the composer, and returns the message's id. */
  sendText(text: string): Promise<string> {
    return this.page.evaluate((body) => window.phone.chat.messages.sendText(body), text);
  }

  async setDeviceState(state: Partial<DeviceState>): Promise<void> {
    await this.page.evaluate((nextState) => window.phone.device.setState(nextState), state);
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.setDeviceState({ isOffline });
  }

  async setPermission(name: PermissionName, status: PermissionStatus): Promise<void> {
    await this.page.evaluate(
      (change) => window.phone.platform.permissions.setStatus(change.name, change.status),
      { name, status },
    );
  }

  /** Advances this phone only. The `advanceClocks` fixture advances the server and every phone. */
  async advanceClock(durationMs: number): Promise<void> {
    await this.page.evaluate((duration) => window.phone.advanceClock(duration), durationMs);
  }

  async capture(name: string): Promise<void> {
    await captureScreen(this.page, name);
  }

  private async prepareToPair(): Promise<void> {
    if (await this.page.evaluate(() => window.phone.services.session.getState() === null)) {
      await this.page.evaluate((email) => window.phone.signIn(email), this.login.email);
    } else {
      // The pairing screen creates a code when it opens, which would replace an earlier one.
      await this.page
        .getByTestId('code-display')
        .filter({ hasText: /\w/ })
        .or(this.getField('pairing.codeLabel'))
        .waitFor({ state: 'attached' });
    }
  }

  private async waitForChat(): Promise<void> {
    await this.page.evaluate((name) => window.phone.exchangeNames(name), this.login.name);
    await this.getText('pairing.paired').waitFor({ state: 'hidden' });
  }
}
