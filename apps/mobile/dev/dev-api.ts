import axios, { type AxiosInstance } from 'axios';
import type { components } from '../src/api/schema';
import { SECOND_MS } from '../src/utils/time';

export interface SignInEmail {
  email: string;
  code: string;
}

export interface StoredPairData {
  envelopes: (components['schemas']['Envelope'] & { deleteAt: string | null })[];
  blobs: { key: string; size: number }[];
}

/** The routes that the server has only under its development settings. */
export class DevApi {
  readonly http: AxiosInstance;

  constructor(readonly url: string) {
    this.http = axios.create({ baseURL: url });
  }

  /** Returns the code in the newest sign-in e-mail to `email`. */
  async fetchSignInCode(email: string): Promise<string> {
    const response = await this.http.get<{ code: string }>('/dev/inbox', { params: { email } });
    return response.data.code;
  }

  /** Returns the recent sign-in e-mails to any address, newest first. */
  async fetchSignInEmails(): Promise<SignInEmail[]> {
    return (await this.http.get<{ emails: SignInEmail[] }>('/dev/emails')).data.emails;
  }

  async fetchStoredData(pairId: string): Promise<StoredPairData> {
    const response = await this.http.get<StoredPairData>('/dev/envelopes', { params: { pairId } });
    return response.data;
  }

  async advanceClock(durationMs: number): Promise<void> {
    await this.http.post('/dev/clock', { advanceSec: durationMs / SECOND_MS });
  }

  /** Runs the periodic deletion of expired rows and blobs now. */
  async runCleanup(): Promise<void> {
    await this.http.post('/dev/cleanup');
  }
}
