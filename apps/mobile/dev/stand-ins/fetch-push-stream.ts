import { EventSourceParserStream } from 'eventsource-parser/stream';
import type { Platform } from '../../src/platform';
import type { PushPayload, StreamCredentials, StreamTransport } from '../../src/platform/push';
import type { KeyValueStorage } from '../../src/platform/storage';
import { logError } from '../../src/utils/errors';
import { observeStore } from '../../src/utils/store';

const TOKEN_KEY = 'streamToken';
const LAST_EVENT_ID_KEY = 'lastEventId';
const RECONNECT_DELAY_MS = 1000;

export type StreamEvent =
  Exclude<PushPayload, { type: 'message' }> | { type: 'message'; text: string };

export interface StreamOptions extends Pick<Platform, 'network'> {
  /** Used in place of the app's URL, which in tests leads through a proxy that ends with the app. */
  getApiUrl: () => string;
  /** Holds the stream's state across page loads. */
  storage: KeyValueStorage;
}

interface StreamListener {
  onConnectionChange(isConnected: boolean): void;
  onEvent(event: StreamEvent): Promise<void>;
}

/** Reads the server's push stream, as Android's foreground service does. */
export class FetchPushStream implements StreamTransport {
  readonly type = 'stream';
  private connection = new AbortController();

  constructor(
    private readonly options: StreamOptions,
    private readonly listener: StreamListener,
  ) {
    observeStore(
      options.network,
      (state) => state.isConnected,
      () => void this.reconnect(),
    );
  }

  async startStream({ token }: StreamCredentials): Promise<void> {
    if ((await this.options.storage.getItem(TOKEN_KEY)) === token) return;
    await this.options.storage.setItem(TOKEN_KEY, token);
    void this.reconnect();
  }

  async stopStream(): Promise<void> {
    await this.options.storage.removeItem(TOKEN_KEY);
    void this.reconnect();
  }

  private async reconnect(): Promise<void> {
    this.connection.abort();
    this.connection = new AbortController();
    const { signal } = this.connection;
    const token = await this.options.storage.getItem(TOKEN_KEY);
    if (token === null || !this.options.network.getState().isConnected) return;

    while (!signal.aborted) {
      await this.readStream(token, signal).catch((error: unknown) => {
        if (!signal.aborted) logError('readPushStream', error);
      });
      this.listener.onConnectionChange(false);
      await new Promise((resolve) => setTimeout(resolve, RECONNECT_DELAY_MS));
    }
  }

  private async readStream(token: string, signal: AbortSignal): Promise<void> {
    const { storage, getApiUrl } = this.options;
    const headers = {
      Authorization: `Bearer ${token}`,
      'Last-Event-ID': (await storage.getItem(LAST_EVENT_ID_KEY)) ?? '0',
    };
    const response = await fetch(`${getApiUrl()}/push/stream`, {
      headers,
      signal,
      cache: 'no-store',
    });
    if (response.status === 401) return this.stopStream();
    if (!response.ok || !response.body) throw new Error(`HTTP status ${response.status}`);

    this.listener.onConnectionChange(true);
    const text = response.body.pipeThrough(new TextDecoderStream());
    for await (const { id = '0', data } of text.pipeThrough(new EventSourceParserStream())) {
      await storage.setItem(LAST_EVENT_ID_KEY, id);
      await this.listener.onEvent(JSON.parse(data) as StreamEvent);
    }
  }
}
