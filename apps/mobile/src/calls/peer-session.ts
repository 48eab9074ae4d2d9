import type { StoreApi } from 'zustand/vanilla';
import type { Platform } from '../platform';
import type { IceServer, MediaTrack, PeerConnection, Transceiver } from '../platform/webrtc';
import { logRejection } from '../utils/errors';
import { Mutex } from '../utils/mutex';
import type { ReadonlyStore, Unsubscribe } from '../utils/store';
import { SECOND_MS } from '../utils/time';
import { Timer } from '../utils/timer';
import type { CallRole } from './call-state';
import type { LocalMediaState } from './local-media';
import type { Signal, SignalChannel } from './signalling';

/** A signal is delivered once, so an offer is lost when the app is killed during the ring. */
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
  audioTrack: MediaTrack;
  localMedia: ReadonlyStore<LocalMediaState>;
  partnerMedia: StoreApi<PartnerMediaState>;
  onConnected: () => void;
  onInterrupted: () => void;
}

/**
 * Negotiates one peer connection. Only the caller makes offers, so two can never collide. Every
 * call negotiates video, so turning a camera on or off only replaces a track.
 */
export class PeerSession {
  private readonly connection: PeerConnection;
  /** Also holds each candidate back until the description before it has been applied. */
  private readonly mutex = new Mutex();
  private readonly offerTimer: Timer;
  private readonly subscriptions: Unsubscribe[];
  private videoSender: Transceiver['sender'] | null = null;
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
    this.connection.addTrack(options.audioTrack);

    if (role === 'caller') {
      this.connection.addTransceiver('video', { direction: 'sendrecv' });
      this.attachVideo();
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

  private async applySignal(signal: Signal): Promise<void> {
    switch (signal.type) {
      case 'offer':
        return this.answerOffer(signal.offerNumber, signal.sdp);
      case 'answer':
        if (signal.offerNumber !== this.offerNumber) return;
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
    await this.sendDescription('offer', sdp);
  }

  private async answerOffer(offerNumber: number, offerSdp: string): Promise<void> {
    this.offerTimer.stop();
    await this.connection.setRemoteDescription({ type: 'offer', sdp: offerSdp });
    if (!this.videoSender) this.attachVideo();
    const { sdp = '' } = await this.connection.createAnswer();
    this.offerNumber = offerNumber;
    await this.sendDescription('answer', sdp);
  }

  /** Sends before applying, because applying starts the candidates, which must follow it. */
  private async sendDescription(type: 'offer' | 'answer', sdp: string): Promise<void> {
    this.options.channel.sendSignal({ type, offerNumber: this.offerNumber, sdp });
    this.sendMediaState();
    await this.connection.setLocalDescription({ type, sdp });
  }

  private attachVideo(): void {
    const transceivers = this.connection.getTransceivers();
    const transceiver = transceivers.find(({ receiver }) => receiver.track?.kind === 'video');
    if (!transceiver) throw new Error('The peer connection has no video transceiver');
    transceiver.direction = 'sendrecv';
    this.videoSender = transceiver.sender;
    this.options.partnerMedia.setState({ videoTrack: transceiver.receiver.track });
    this.sendVideoTrack(this.options.localMedia.getState().videoTrack);
  }

  private handleLocalMedia(state: LocalMediaState, previous: LocalMediaState): void {
    const hasNewTrack = state.videoTrack !== previous.videoTrack;
    if (hasNewTrack) this.sendVideoTrack(state.videoTrack);
    if (hasNewTrack || state.isMuted !== previous.isMuted) this.sendMediaState();
  }

  private sendVideoTrack(track: MediaTrack | null): void {
    if (this.videoSender) logRejection('replaceTrack', this.videoSender.replaceTrack(track));
  }

  private sendMediaState(): void {
    const { isMuted, videoTrack } = this.options.localMedia.getState();
    const isCameraOn = videoTrack !== null;
    this.options.channel.sendSignal({ type: 'mediaState', isMuted, isCameraOn });
  }
}
