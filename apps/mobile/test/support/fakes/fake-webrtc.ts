import type {
  CameraFacing,
  Capture,
  MediaTrack,
  PeerConnection,
  PeerConnectionOptions,
  SessionDescription,
  TrackKind,
  Transceiver,
  WebRtc,
} from '../../../src/platform/webrtc';

export const FAKE_SDP = 'v=0 a=fingerprint:sha-256';
export const FAKE_CANDIDATE = 'candidate:1 1 udp 2122260223 192.0.2.7 54400 typ host';

/** Connects once an offer has its answer and a remote candidate. It carries no media. */
export class FakePeerConnection implements PeerConnection {
  connectionState: PeerConnection['connectionState'] = 'new';
  audioTrack: MediaTrack | null = null;
  videoTrack: MediaTrack | null = null;
  /** A connection gathers and tries candidates only once it has one. */
  localDescription: SessionDescription | null = null;
  remoteDescription: SessionDescription | null = null;

  private readonly transceivers: Transceiver[] = [];
  private hasPendingOffer = false;

  constructor(readonly options: PeerConnectionOptions) {}

  setConnectionState(state: PeerConnection['connectionState']): void {
    if (this.connectionState === state || this.connectionState === 'closed') return;
    this.connectionState = state;
    this.options.onConnectionStateChange();
  }

  addTransceiver(kind: TrackKind): void {
    const replaceTrack = async (track: MediaTrack | null): Promise<void> => {
      this[`${kind}Track`] = track;
    };
    this.transceivers.push({
      direction: 'sendrecv',
      sender: { replaceTrack },
      receiver: { track: { kind, enabled: true } },
    });
  }

  getTransceivers(): Transceiver[] {
    return this.transceivers;
  }

  async createOffer(): Promise<{ sdp: string }> {
    return { sdp: FAKE_SDP };
  }

  async createAnswer(): Promise<{ sdp: string }> {
    return { sdp: FAKE_SDP };
  }

  async setLocalDescription(description: SessionDescription): Promise<void> {
    this.applyDescription(description);
    this.localDescription = description;
    this.options.onIceCandidate({ candidate: FAKE_CANDIDATE, sdpMid: '0', sdpMLineIndex: 0 });
  }

  async setRemoteDescription(description: SessionDescription): Promise<void> {
    this.applyDescription(description);
    this.remoteDescription = description;
    if (this.transceivers.length > 0) return;
    this.addTransceiver('audio');
    this.addTransceiver('video');
  }

  async addIceCandidate(): Promise<void> {
    if (!this.remoteDescription) throw new Error('The remote description is null');
    if (!this.hasPendingOffer) this.setConnectionState('connected');
  }

  close(): void {
    this.connectionState = 'closed';
  }

  private applyDescription({ type }: SessionDescription): void {
    if (type === 'answer' && !this.hasPendingOffer) throw new Error('An answer needs an offer');
    this.hasPendingOffer = type === 'offer';
  }
}

type CaptureSource = 'microphone' | CameraFacing;

export class FakeWebRtc implements WebRtc {
  readonly VideoView = (): null => null;
  readonly openSources: CaptureSource[] = [];
  latestConnection: FakePeerConnection | null = null;

  createPeerConnection(options: PeerConnectionOptions): PeerConnection {
    this.latestConnection = new FakePeerConnection(options);
    return this.latestConnection;
  }

  async captureMicrophone(): Promise<Capture> {
    return this.openSource('microphone');
  }

  async captureCamera(facing: CameraFacing): Promise<Capture> {
    return this.openSource(facing);
  }

  private openSource(source: CaptureSource): Capture {
    this.openSources.push(source);
    return {
      track: { kind: source === 'microphone' ? 'audio' : 'video', enabled: true },
      release: () => void this.openSources.splice(this.openSources.indexOf(source), 1),
    };
  }
}
