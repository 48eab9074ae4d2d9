import { createStore, type StoreApi } from 'zustand/vanilla';
import { hasErrorCode } from '../api/api-error';
import type { SocketClient } from '../api/socket-client';
import type { Conversation } from '../messaging/conversation';
import { getPartnerLabel } from '../messaging/conversation-record';
import type { Platform } from '../platform';
import type { CallUiEvent, SystemCall, SystemEndReason } from '../platform/call-ui';
import type { IceServer } from '../platform/webrtc';
import { logError, logRejection, StoppedError } from '../utils/errors';
import type { Mutex } from '../utils/mutex';
import type { Unsubscribe } from '../utils/store';
import { SECOND_MS } from '../utils/time';
import { Timer } from '../utils/timer';
import type { CallApi, ServerCall } from './call-api';
import type { CallNotices } from './call-notices';
import {
  type CallEvent,
  type CallState,
  CONNECT_TIMEOUT_MS,
  type EndReason,
  isAwaitingAnswer,
  reduceCallState,
  RING_TIMEOUT_MS,
} from './call-state';
import { LocalMedia } from './local-media';
import { type PartnerMediaState, PeerSession } from './peer-session';
import type { Signalling } from './signalling';

const BUSY_TONE_MS = 3 * SECOND_MS;

export interface CallContext {
  platform: Platform;
  conversation: Conversation;
  socket: SocketClient;
  api: CallApi;
  signalling: Signalling;
  notices: CallNotices;
  /** Orders start requests: a cancelled call's would fail a later call that overtook it. */
  startMutex: Mutex;
}

function getSystemEndReason(event: CallEvent, reason: EndReason): SystemEndReason {
  if (event.type === 'hungUp') return 'local';
  return reason === 'failed' || reason === 'unanswered' ? reason : 'remote';
}

/** One call: it feeds the state machine, and runs the effects of each transition. */
export class ActiveCall {
  readonly store: StoreApi<CallState>;
  readonly media: LocalMedia;
  readonly partnerMedia = createStore<PartnerMediaState>(() => ({
    videoTrack: null,
    isCameraOn: false,
    isMuted: false,
  }));
  /** True while the start request is in flight. Its response can still change the call's id. */
  isStarting = false;

  private readonly timeoutTimer: Timer;
  private readonly releaseConnection: Unsubscribe;
  private peer: PeerSession | null = null;

  constructor(
    private readonly context: CallContext,
    initialState: CallState,
  ) {
    const { clock } = context.platform;
    this.store = createStore(() => initialState);
    this.media = new LocalMedia(context);
    this.releaseConnection = context.socket.holdConnection();
    this.timeoutTimer = new Timer(clock, () => this.dispatchEvent({ type: 'timedOut' }));
    this.timeoutTimer.start(RING_TIMEOUT_MS);
  }

  get state(): CallState {
    return this.store.getState();
  }

  /** Ends the call and rejects when it cannot be placed. */
  async placeCall(): Promise<void> {
    const { callUi, callAudio } = this.context.platform;
    if (this.state.kind === 'video') void this.media.setCameraOn(true);
    try {
      this.isStarting = true;
      const iceServers = await this.context.startMutex.runExclusive(() => this.startOnServer());
      if (this.state.role === 'caller') {
        await callUi.startOutgoingCall(this.getSystemCall());
      } else {
        await callUi.showIncomingCall(this.getSystemCall());
        this.throwIfEnded();
        await callUi.answerCall(this.state.id);
      }
      await this.startMedia();
      const peer = this.ensurePeer(iceServers);
      if (isAwaitingAnswer(this.state)) {
        callAudio.startRingback();
        // On iOS, starting the ringback resets the audio route.
        this.media.applyAudioRoute();
      } else {
        peer.allowConnection();
      }
    } catch (error) {
      this.endCall('failed');
      throw error;
    }
  }

  async startRinging(): Promise<void> {
    try {
      const result = await this.context.platform.callUi.showIncomingCall(this.getSystemCall());
      if (result === 'busy') this.endCall('busy');
      else logRejection('reportRinging', this.reportRinging());
    } catch (error) {
      logError('showIncomingCall', error);
      this.endCall('failed');
    }
  }

  /** Without the microphone permission the call keeps ringing, so the user can still grant it. */
  async answerCall({ usesCamera = this.state.kind === 'video' } = {}): Promise<void> {
    const { platform, api, notices } = this.context;
    if (!(await notices.requestPermission('microphone')) || this.state.phase !== 'incoming') return;
    this.dispatchEvent({ type: 'answered' });
    if (usesCamera) void this.media.setCameraOn(true);
    if (this.state.kind === 'video') void this.media.preferSpeaker();
    try {
      const answer = api.answerCall(this.state.id);
      const connection = platform.callUi.answerCall(this.state.id).then(async () => {
        await this.startMedia();
        const peer = this.peer ?? this.ensurePeer((await answer).iceServers);
        peer.allowConnection();
      });
      await Promise.all([answer, connection]);
    } catch (error) {
      logError('answerCall', error);
      this.endCall(hasErrorCode(error, 'call_ended') ? 'cancelled' : 'failed');
    }
  }

  /** Declines, cancels or completes the call, depending on its phase. */
  hangUp(): void {
    this.dispatchEvent({ type: 'hungUp' });
  }

  endCall(reason: EndReason): void {
    this.dispatchEvent({ type: 'ended', reason });
  }

  applyServerCall({ status, endReason }: ServerCall): void {
    if (status === 'ringing') this.dispatchEvent({ type: 'partnerRinging' });
    // Only a tap on this phone answers for the callee, never the server's word.
    if (status === 'answered' && this.state.role === 'caller') {
      this.dispatchEvent({ type: 'answered' });
      this.peer?.allowConnection();
    }
    if (endReason) this.endCall(endReason);
  }

  async applySystemEvent(event: CallUiEvent): Promise<void> {
    if (event.type === 'end') this.hangUp();
    if (event.type === 'mute') this.media.setMuted(event.isMuted);
    if (event.type === 'answer') {
      await this.answerCall();
      // The system has stopped ringing, so the call cannot wait for the microphone permission.
      if (this.state.phase === 'incoming') this.endCall('failed');
    }
  }

  private async reportRinging(): Promise<void> {
    const { iceServers } = await this.context.api.reportRinging(this.state.id);
    this.ensurePeer(iceServers);
  }

  private getSystemCall(): SystemCall {
    const displayName = getPartnerLabel(this.context.conversation.store.getState());
    return { callId: this.state.id, kind: this.state.kind, displayName };
  }

  private async startOnServer(): Promise<IceServer[]> {
    const { api, conversation } = this.context;
    const { id, kind } = this.state;
    const { pairId } = conversation.store.getState();
    let serverId = id;
    try {
      // The server would otherwise log the previous call as failed, or join it.
      await api.flushEndings();
      this.throwIfEnded();
      const { call, iceServers } = await api.startCall({ id, pairId, kind });
      serverId = call.id;
      if (serverId !== id) this.dispatchEvent({ type: 'joined', id: serverId });
      this.throwIfEnded();
      return iceServers;
    } finally {
      this.isStarting = false;
      if (this.state.endReason) api.reportEnd(serverId, this.state.endReason);
    }
  }

  private startMedia(): Promise<void> {
    this.throwIfEnded();
    return this.media.start(this.state.id);
  }

  private ensurePeer(iceServers: IceServer[]): PeerSession {
    const { platform, signalling } = this.context;
    this.throwIfEnded();
    this.peer ??= new PeerSession({
      platform,
      iceServers,
      role: this.state.role,
      channel: signalling.openChannel(this.state.id),
      localMedia: this.media.store,
      partnerMedia: this.partnerMedia,
      onConnected: () =>
        this.dispatchEvent({ type: 'mediaConnected', time: platform.clock.getWallTime() }),
      onInterrupted: () => this.dispatchEvent({ type: 'mediaInterrupted' }),
    });
    return this.peer;
  }

  private throwIfEnded(): void {
    if (this.state.phase === 'ended') throw new StoppedError();
  }

  private dispatchEvent(event: CallEvent): void {
    const { callUi, callAudio } = this.context.platform;
    const previous = this.state;
    const state = reduceCallState(previous, event);
    if (state === previous) return;
    this.store.setState(state, true);
    if (isAwaitingAnswer(state)) return;

    this.timeoutTimer.stop();
    if (isAwaitingAnswer(previous)) callAudio.stopRingback();
    if (state.endReason) {
      this.releaseResources(state.endReason, getSystemEndReason(event, state.endReason));
    } else if (state.phase !== 'connected') {
      this.timeoutTimer.start(CONNECT_TIMEOUT_MS);
    } else if (previous.connectedAt === null) {
      callUi.reportConnected(state.id);
      // iOS drops a route that was chosen before CallKit activated the audio session.
      this.media.applyAudioRoute();
    }
  }

  private releaseResources(reason: EndReason, systemReason: SystemEndReason): void {
    const { platform, api } = this.context;
    const { id, role } = this.state;
    const playsBusyTone = reason === 'busy' && role === 'caller';
    const endSystemCall = (): void => platform.callUi.endCall(id, systemReason);

    this.peer?.stop();
    this.media.stop({ playsBusyTone });
    // Ending the system's call would cut the tone off.
    if (playsBusyTone) platform.clock.setTimer(endSystemCall, BUSY_TONE_MS);
    else endSystemCall();
    if (!this.isStarting) api.reportEnd(id, reason);
    this.releaseConnection();
  }
}
