import type { StoreApi } from 'zustand/vanilla';
import type { Platform } from '../platform';
import type {
  IceServer,
  MediaTrack,
  PeerConnection,
  TrackKind,
  Transceiver,
} from '../platform/webrtc';
import { logError, logRejection } from '../utils/errors';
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

type Step = () => Promise<void>;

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
  /** The newest offer's answer and candidates, until the connection is allowed. */
  private deferredSteps: Step[] = [];
  private isConnectionAllowed = false;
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
      channel.subscribe((signal) => this.enqueueStep(() => this.applySignal(signal))),
      localMedia.subscribe((state, previous) => this.handleLocalMedia(state, previous)),
      platform.network.subscribe((network, previous) => {
        const hasChanged = !previous.isConnected || network.isWifi !== previous.isWifi;
        if (network.isConnected && hasChanged) this.restartIce();
      }),
    ];
  }

  allowConnection(): void {
    this.enqueueStep(() => this.runDeferredSteps());
  }

  stop(): void {
    this.isStopped = true;
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.offerTimer.stop();
    this.connection.close();
  }

  private enqueueStep(step: Step): void {
    void this.mutex.runExclusive(() => this.runStep(step));
  }

  /** A failed step is not fatal: the call's timeout decides whether it could connect. */
  private async runStep(step: Step): Promise<void> {
    // On Android, using a closed connection crashes the app.
    if (this.isStopped) return;
    await step().catch((error: unknown) => logError('negotiateCall', error));
  }

  private async runOrDeferStep(step: Step): Promise<void> {
    if (this.isConnectionAllowed) await this.runStep(step);
    else this.deferredSteps.push(step);
  }

  private async runDeferredSteps(): Promise<void> {
    this.isConnectionAllowed = true;
    for (const step of this.deferredSteps.splice(0)) await this.runStep(step);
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

  private async applySignal(signal: Signal): Promise<void> {
    switch (signal.type) {
      case 'offer':
        if (signal.offerNumber <= this.offerNumber) return;
        return this.answerOffer(signal.offerNumber, signal.sdp);
      case 'answer':
        if (signal.offerNumber !== this.offerNumber) return;
        return this.runOrDeferStep(() => this.applyRemoteDescription('answer', signal.sdp));
      case 'candidate':
        if (signal.offerNumber !== this.offerNumber) return;
        // It shows that the callee has answered, even when the server's notice is lost.
        if (this.options.role === 'caller') await this.runDeferredSteps();
        return this.runOrDeferStep(() => this.connection.addIceCandidate(signal.candidate));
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
    this.deferredSteps = [];
    this.sendDescription('offer', sdp);
    await this.runStep(() => this.connection.setLocalDescription({ type: 'offer', sdp }));
  }

  private async answerOffer(offerNumber: number, offerSdp: string): Promise<void> {
    this.offerTimer.stop();
    await this.applyRemoteDescription('offer', offerSdp);
    if (this.isStopped) return;
    if (this.offerNumber === 0) this.attachTracks();
    const { sdp = '' } = await this.connection.createAnswer();
    this.offerNumber = offerNumber;
    this.deferredSteps = [];
    this.sendDescription('answer', sdp);
    await this.runOrDeferStep(() => this.connection.setLocalDescription({ type: 'answer', sdp }));
  }

  /**
   * Puts the partner's tracks in one stream, because WebRTC keeps audio and video in sync only then.
   * They arrive in none (`-`): react-native-webrtc cannot set the stream of a callee's sender.
   */
  private applyRemoteDescription(type: 'offer' | 'answer', sdp: string): Promise<void> {
    return this.connection.setRemoteDescription({
      type,
      sdp: sdp.replaceAll('msid:- ', 'msid:partner '),
    });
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
