import { mediaDevices, type MediaStream, RTCPeerConnection } from 'react-native-webrtc';
import type { Capture, PeerConnection, PeerConnectionOptions, WebRtc } from '../../platform/webrtc';
import { type CaptureStreams, createCallVideoView } from './CallVideoView';

const VIDEO_FORMAT = { width: 1280, height: 720, frameRate: 30 };

function createPeerConnection(options: PeerConnectionOptions): PeerConnection {
  const { iceServers, onIceCandidate, onConnectionStateChange } = options;
  const connection = new RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
  connection.addEventListener('connectionstatechange', onConnectionStateChange);
  connection.addEventListener('icecandidate', ({ candidate }) => {
    if (candidate) onIceCandidate(candidate.toJSON());
  });
  return connection;
}

function createCapture(stream: MediaStream, captureStreams: CaptureStreams): Capture {
  const [track] = stream.getTracks();
  if (!track) throw new Error('getUserMedia returned a stream with no track');
  captureStreams.set(track, stream);
  return {
    track,
    release(): void {
      // stop() only disables the track. release() frees the native capturer.
      track.stop();
      stream.release();
    },
  };
}

export function createWebRtc(): WebRtc {
  const captureStreams: CaptureStreams = new WeakMap();
  return {
    createPeerConnection,
    async captureMicrophone() {
      return createCapture(await mediaDevices.getUserMedia({ audio: true }), captureStreams);
    },
    async captureCamera(facingMode) {
      const video = { ...VIDEO_FORMAT, facingMode };
      return createCapture(await mediaDevices.getUserMedia({ video }), captureStreams);
    },
    VideoView: createCallVideoView(captureStreams),
  };
}
