import type {
  CameraFacing,
  Capture,
  PeerConnection,
  PeerConnectionOptions,
  WebRtc,
} from '../../../src/platform/webrtc';
import { BrowserCallVideo } from './BrowserCallVideo';

/** A phone plays remote audio by itself, while a browser needs an element. */
function playRemoteAudio({ track }: RTCTrackEvent): void {
  if (track.kind !== 'audio') return;
  const audio = document.body.appendChild(new Audio());
  audio.autoplay = true;
  audio.srcObject = new MediaStream([track]);
  track.addEventListener('ended', () => audio.remove());
}

/** The browser's own WebRTC, microphone and camera. */
export class BrowserWebRtc implements WebRtc {
  readonly VideoView = BrowserCallVideo;
  /** `relay` acts as a network that blocks every direct path. */
  iceTransportPolicy: RTCIceTransportPolicy = 'all';
  latestConnection: RTCPeerConnection | null = null;

  private readonly capturedTracks: MediaStreamTrack[] = [];

  createPeerConnection(options: PeerConnectionOptions): PeerConnection {
    const connection = new RTCPeerConnection({
      iceServers: options.iceServers,
      iceTransportPolicy: this.iceTransportPolicy,
      bundlePolicy: 'max-bundle',
    });
    connection.ontrack = playRemoteAudio;
    connection.onconnectionstatechange = options.onConnectionStateChange;
    connection.onicecandidate = (event) => {
      if (!event.candidate) return;
      const { candidate, sdpMid, sdpMLineIndex } = event.candidate;
      options.onIceCandidate({ candidate, sdpMid, sdpMLineIndex });
    };
    this.latestConnection = connection;
    return connection;
  }

  captureMicrophone(): Promise<Capture> {
    return this.captureTrack({ audio: true });
  }

  captureCamera(facingMode: CameraFacing): Promise<Capture> {
    return this.captureTrack({ video: { facingMode } });
  }

  /** Returns the kind of each captured track that still holds its device. */
  listLiveTrackKinds(): string[] {
    return this.capturedTracks
      .filter((track) => track.readyState === 'live')
      .map((track) => track.kind);
  }

  private async captureTrack(constraints: MediaStreamConstraints): Promise<Capture> {
    const [track] = (await navigator.mediaDevices.getUserMedia(constraints)).getTracks();
    if (!track) throw new Error('getUserMedia returned a stream with no track');
    this.capturedTracks.push(track);
    return { track, release: () => track.stop() };
  }
}
