import type { StoreApi } from 'zustand/vanilla';
import type { Platform } from '../platform';
import type {
  IceServer,
  MediaTrack,
  PeerConnection,
  TrackKind,
  Transceiver,
} from '../platform/webrtc';
import { logRejection } from '../utils/errors';
import { Latch } from '../utils/latch';
import { Mutex } from '../utils/mutex';
import type { ReadonlyStore, Unsubscribe } from '../utils/store';
import { SECOND_MS } from '../utils/time';
import { Timer } from '../utils/timer';
import type { CallRole } from './call-state';
import type { LocalMediaState } from './local-media';
import type { Signal, SignalChannel } from './signalling';

/** A received signal is not stored, so an offer is lost when the app is killed during the ring. */
const OFFER_TIMEOUT_MS = 4 * SECOND_MS;

export interface PartnerMediaState {
  videoTrack: MediaTrack | null;
  isCameraOn: boolean;
  isMuted: boolean;
}

interface PeerSessionOptions {
  platform: Pick<Platform, 'webRtc' | 'network' | 'clock'>;
  role: CallRole;
  iceServers: IceServer[];
  channel: SignalChannel;
  localMedia: ReadonlyStore<LocalMediaState>;
  partnerMedia: StoreApi<PartnerMediaState>;
  onConnected: () => void;
  onInterrupted: () => void;
}

/**
 * Negotiates one peer connection. Only the caller makes offers, so two can never collide. Every
 * call negotiates audio and video, so opening a microphone or a camera only replaces a track.
 *
 * The offer and its answer are exchanged during the ring. Neither phone applies that answer before
 * `allowConnection`, because it starts the callee's candidates and each phone's audio output.
 */
export class PeerSession {
  private readonly connection: PeerConnection;
  /** Also holds each candidate back until the description before it has been applied. */
  private readonly mutex = new Mutex();
  private readonly offerTimer: Timer;
  private readonly subscriptions: Unsubscribe[];
  private readonly connectionLatch = new Latch();
  private offerNumber = 0;
  private isStopped = false;

  constructor(private readonly options: PeerSessionOptions) {
    const { platform, role, iceServers, channel, localMedia } = options;
    this.offerTimer = new Timer(platform.clock, () => this.restartIce());
    this.connection = platform.webRtc.createPeerConnection({
      iceServers,
      onIceCandidate: (candidate) =>
        channel.sendSignal({ type: 'candidate', offerNumber: this.offerNumber, candidate }),
      onConnectionStateChange: () => this.handleConnectionState(),
    });

    if (role === 'caller') {
      this.connection.addTransceiver('audio', { direction: 'sendrecv' });
      this.connection.addTransceiver('video', { direction: 'sendrecv' });
      this.attachTracks();
      this.enqueueStep(() => this.sendOffer());
    } else {
      this.offerTimer.start(OFFER_TIMEOUT_MS);
    }

    this.subscriptions = [
      channel.subscribe((signal) => this.handleSignal(signal)),
      localMedia.subscribe((state, previous) => this.handleLocalMedia(state, previous)),
      platform.network.subscribe((network, previous) => {
        const hasChanged = !previous.isConnected || network.isWifi !== previous.isWifi;
        if (network.isConnected && hasChanged) this.restartIce();
      }),
    ];
  }

  allowConnection(): void {
    this.connectionLatch.release();
  }

  stop(): void {
    this.isStopped = true;
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.offerTimer.stop();
    this.connection.close();
  }

  /** A failed step is not fatal: the call's timeout decides whether it could connect. */
  private enqueueStep(step: () => Promise<void>): void {
    const result = this.mutex.runExclusive(async () => {
      if (!this.isStopped) await step();
    });
    logRejection('negotiateCall', result);
  }

  private handleConnectionState(): void {
    const { connectionState } = this.connection;
    if (this.isStopped) return;
    if (connectionState === 'connected') this.options.onConnected();
    if (connectionState === 'disconnected' || connectionState === 'failed') {
      this.options.onInterrupted();
      this.restartIce();
    }
  }

  private restartIce(): void {
    if (this.options.role === 'caller') this.enqueueStep(() => this.sendOffer());
    else this.options.channel.sendSignal({ type: 'offerRequest' });
  }

  private handleSignal(signal: Signal): void {
    // A candidate shows that the callee has answered, even when the server's notice is lost.
    if (this.options.role === 'caller' && signal.type === 'candidate') this.allowConnection();
    this.enqueueStep(() => this.applySignal(signal));
  }

  private async applySignal(signal: Signal): Promise<void> {
    switch (signal.type) {
      case 'offer':
        if (signal.offerNumber <= this.offerNumber) return;
        return this.answerOffer(signal.offerNumber, signal.sdp);
      case 'answer':
        if (signal.offerNumber !== this.offerNumber) return;
        await this.connectionLatch.waitForRelease();
        return this.connection.setRemoteDescription({ type: 'answer', sdp: signal.sdp });
      case 'candidate':
        if (signal.offerNumber !== this.offerNumber) return;
        return this.connection.addIceCandidate(signal.candidate);
      case 'offerRequest':
        return this.sendOffer();
      case 'mediaState': {
        const { isMuted, isCameraOn } = signal;
        this.options.partnerMedia.setState({ isMuted, isCameraOn });
      }
    }
  }

  private async sendOffer(): Promise<void> {
    const { sdp = '' } = await this.connection.createOffer({ iceRestart: this.offerNumber > 0 });
    this.offerNumber++;
    this.sendDescription('offer', sdp);
    await this.connection.setLocalDescription({ type: 'offer', sdp });
  }

  private async answerOffer(offerNumber: number, offerSdp: string): Promise<void> {
    this.offerTimer.stop();
    await this.connection.setRemoteDescription({ type: 'offer', sdp: offerSdp });
    if (this.offerNumber === 0) this.attachTracks();
    const { sdp = '' } = await this.connection.createAnswer();
    this.offerNumber = offerNumber;
    this.sendDescription('answer', sdp);
    await this.connectionLatch.waitForRelease();
    await this.connection.setLocalDescription({ type: 'answer', sdp });
  }

  /** Call it before the description is applied, because its candidates must follow it. */
  private sendDescription(type: 'offer' | 'answer', sdp: string): void {
    this.options.channel.sendSignal({ type, offerNumber: this.offerNumber, sdp });
    this.sendMediaState();
  }

  /** The callee has no transceivers until the first offer is applied. */
  private findTransceiver(kind: TrackKind): Transceiver | undefined {
    return this.connection.getTransceivers().find(({ receiver }) => receiver.track?.kind === kind);
  }

  private attachTracks(): void {
    const { localMedia, partnerMedia } = this.options;
    for (const transceiver of this.connection.getTransceivers()) transceiver.direction = 'sendrecv';
    partnerMedia.setState({ videoTrack: this.findTransceiver('video')?.receiver.track ?? null });
    this.sendTrack('audio', localMedia.getState().audioTrack);
    this.sendTrack('video', localMedia.getState().videoTrack);
  }

  private handleLocalMedia(state: LocalMediaState, previous: LocalMediaState): void {
    const hasNewVideo = state.videoTrack !== previous.videoTrack;
    if (state.audioTrack !== previous.audioTrack) this.sendTrack('audio', state.audioTrack);
    if (hasNewVideo) this.sendTrack('video', state.videoTrack);
    if (hasNewVideo || state.isMuted !== previous.isMuted) this.sendMediaState();
  }

  private sendTrack(kind: TrackKind, track: MediaTrack | null): void {
    const sender = this.findTransceiver(kind)?.sender;
    if (sender) logRejection('replaceTrack', sender.replaceTrack(track));
  }

  private sendMediaState(): void {
    const { isMuted, videoTrack } = this.options.localMedia.getState();
    const isCameraOn = videoTrack !== null;
    this.options.channel.sendSignal({ type: 'mediaState', isMuted, isCameraOn });
  }
}
