export interface AppConfig {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  termsUrl: string;
  privacyUrl: string;
  version: string;
}

export interface NetworkState {
  isConnected: boolean;
  isWifi: boolean;
}

export interface AppState {
  /** `inactive` is visible but not interactive, as in the app switcher or under a system dialog. */
  status: 'active' | 'inactive' | 'background';
}

export interface DeviceLocale {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  uses24HourClock: boolean;
  /** An IANA time zone name. */
  timeZone: string;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface ExternalApps {
  shareText(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
}

export type HapticEffect = 'selection' | 'impact' | 'success' | 'error';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}
