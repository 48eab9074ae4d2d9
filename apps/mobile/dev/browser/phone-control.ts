import { Appearance } from 'react-native';
import { createStore } from 'zustand/vanilla';
import {
  type ChatServices,
  createServices,
  type Services,
  type SessionServices,
} from '../../src/services';
import { getChat, getSession, signIn, waitForPartner } from '../test-logins';
import { type BrowserPlatform, createBrowserPlatform } from './create-browser-platform';
import { createDeviceStore, type DeviceStore } from './device-state';

declare global {
  interface Window {
    /** Defined by phone.html, for the two-phone page and the browser tests. */
    phone: PhoneControl;
  }
}

/** One simulated phone: its device state, its stand-ins and the app that runs on it. */
export class PhoneControl {
  readonly device: DeviceStore;
  readonly platform: BrowserPlatform;
  readonly app = createStore<{ services: Services | null }>(() => ({ services: null }));

  constructor(phoneName: string) {
    this.device = createDeviceStore(phoneName);
    this.platform = createBrowserPlatform(phoneName, this.device);
  }

  get services(): Services {
    const { services } = this.app.getState();
    if (!services) throw new Error('services is unavailable before launchApp()');
    return services;
  }

  get session(): SessionServices {
    return getSession(this.services);
  }

  get chat(): ChatServices {
    return getChat(this.services);
  }

  /** Does nothing when the app is already running. */
  launchApp(): void {
    if (!this.app.getState().services) {
      this.app.setState({ services: createServices(this.platform) });
    }
  }

  signIn(email: string): Promise<void> {
    return signIn(this.services, email);
  }

  /** Sets the user's name, and resolves when the partner's name has arrived. */
  async exchangeNames(name: string): Promise<void> {
    await this.session.profile.updateProfile({ name });
    await waitForPartner(this.services);
  }

  setColorScheme(colorScheme: 'light' | 'dark'): void {
    Appearance.setColorScheme(colorScheme);
  }

  advanceClock(durationMs: number): void {
    this.platform.clock.advance(durationMs);
    this.device.setState({ clockOffsetMs: this.platform.clock.wallOffsetMs });
  }
}
