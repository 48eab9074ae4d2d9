import { io, type Socket } from 'socket.io-client';
import { createStore } from 'zustand/vanilla';
import type { Platform } from '../platform';
import { EventChannel } from '../utils/event-channel';
import type { Unsubscribe } from '../utils/store';
import { SECOND_MS } from '../utils/time';
import { Timer } from '../utils/timer';
import { ApiError, createNetworkError, isApiErrorBody, isSessionError } from './api-error';
import type { Credentials } from './http-client';
import type { Schemas } from './types';

const ACK_TIMEOUT_MS = 20 * SECOND_MS;
const RECONNECT_DELAY_MS = SECOND_MS;

interface Requests {
  'envelope:send': { request: Schemas['SendRequest']; response: Schemas['SendResponse'] };
  'envelope:unsend': { request: Schemas['UnsendRequest']; response: Schemas['SendResult'] };
  'envelope:sync': { request: Schemas['SyncRequest']; response: Schemas['SyncResponse'] };
}

interface ServerEvents {
  'envelope:new': Schemas['NewEnvelopesEvent'];
  'pair:changed': Schemas['PairChangedEvent'];
  'call:changed': Schemas['CallChangedEvent'];
  presence: Schemas['PresenceEvent'];
}

export interface ConnectionState {
  /** `offline` means no network or a failed attempt; `connecting` has not failed yet. */
  status: 'connecting' | 'connected' | 'offline';
  isPartnerOnline: boolean;
}

/** Keeps one socket open while the app is in the foreground or someone holds the connection. */
export class SocketClient {
  readonly store = createStore<ConnectionState>(() => ({
    status: 'connecting',
    isPartnerOnline: false,
  }));
  readonly connected = new EventChannel();

  private readonly socket: Socket;
  private readonly reconnectTimer: Timer;
  private readonly holds = new Set<symbol>();
  private readonly subscriptions: Unsubscribe[];
  private pairId: string | null = null;
  private isStarted = false;

  constructor(
    private readonly platform: Pick<Platform, 'config' | 'network' | 'appState' | 'clock'>,
    private readonly credentials: Credentials,
  ) {
    this.socket = io(platform.config.apiUrl, {
      auth: { token: credentials.token },
      transports: ['websocket'],
      autoConnect: false,
      forceNew: true,
    });
    const updateConnection = this.updateConnection.bind(this);
    this.reconnectTimer = new Timer(platform.clock, updateConnection);
    this.subscriptions = [
      platform.network.subscribe(({ isWifi }, previous) => {
        // After a handover, the old connection looks alive until its ping times out.
        if (isWifi !== previous.isWifi) this.socket.disconnect();
        this.updateConnection();
      }),
      platform.appState.subscribe(updateConnection),
    ];
    this.listenToSocket();
  }

  get isConnected(): boolean {
    return this.socket.connected;
  }

  /** Connects, or reconnects for another `pairId`: the proxy routes a pair to one process by it. */
  connectForPair(pairId: string | null): void {
    if (pairId !== this.pairId) this.socket.disconnect();
    this.pairId = pairId;
    this.socket.io.opts.query = pairId ? { pairId } : {};
    this.isStarted = true;
    this.updateConnection();
  }

  /** Keeps the socket open in the background until the returned function is called. */
  holdConnection(): Unsubscribe {
    const hold = Symbol();
    this.holds.add(hold);
    this.updateConnection();
    return () => {
      this.holds.delete(hold);
      this.updateConnection();
    };
  }

  subscribeToEvent<Name extends keyof ServerEvents>(
    name: Name,
    listener: (event: ServerEvents[Name]) => void,
  ): Unsubscribe {
    this.socket.on<string>(name, listener);
    return () => this.socket.off<string>(name, listener);
  }

  /** Resolves to the acknowledgement, which can be a refusal. Rejects when none arrives. */
  async sendRequest<Name extends keyof Requests>(
    name: Name,
    request: Requests[Name]['request'],
  ): Promise<Requests[Name]['response'] | { error: Schemas['ApiError'] }> {
    // Socket.IO would otherwise buffer the event and send it before the next sync.
    if (!this.socket.connected) throw createNetworkError('the socket is not connected');
    try {
      return (await this.socket
        .timeout(ACK_TIMEOUT_MS)
        .emitWithAck(name, request)) as Requests[Name]['response'];
    } catch {
      throw createNetworkError(`${name} was not acknowledged`);
    }
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.isStarted = false;
    this.updateConnection();
  }

  private listenToSocket(): void {
    this.socket.on('connect', () => {
      this.store.setState({ status: 'connected' });
      this.connected.emit();
    });
    this.socket.on('disconnect', (reason) => {
      this.store.setState({ status: 'connecting', isPartnerOnline: false });
      if (reason === 'io server disconnect') this.reconnectTimer.start(RECONNECT_DELAY_MS);
    });
    this.socket.on('connect_error', (error) => {
      this.handleConnectError('data' in error ? error.data : undefined);
    });
    this.subscribeToEvent('presence', ({ online }) => {
      this.store.setState({ isPartnerOnline: online });
    });
  }

  private handleConnectError(body: unknown): void {
    this.store.setState({ status: 'offline' });
    const error = isApiErrorBody(body) ? new ApiError(body) : null;
    if (error && isSessionError(error)) {
      this.credentials.onRejected(error);
    } else if (!this.socket.active) {
      // Socket.IO retries a transport failure by itself, but not a refused handshake.
      this.reconnectTimer.start(RECONNECT_DELAY_MS + (error?.retryAfterSec ?? 1) * SECOND_MS);
    }
  }

  private updateConnection(): void {
    const hasNetwork = this.platform.network.getState().isConnected;
    const isInBackground = this.platform.appState.getState().status === 'background';
    const isNeeded = this.isStarted && (!isInBackground || this.holds.size > 0);

    this.reconnectTimer.stop();
    if (!hasNetwork || !isNeeded) {
      this.socket.disconnect();
      this.store.setState({ status: hasNetwork ? 'connecting' : 'offline' });
    } else if (!this.socket.active) {
      this.socket.connect();
    }
  }
}
