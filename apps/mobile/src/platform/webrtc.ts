import type { ComponentType } from 'react';

export type CameraFacing = 'user' | 'environment';

export type TrackKind = 'audio' | 'video';

export interface IceServer {
  urls: string[];
  username: string;
  credential: string;
}

export interface IceCandidate {
  candidate: string;
  sdpMid?: string | null;
  sdpMLineIndex?: number | null;
}

export interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

export interface MediaTrack {
  readonly kind: string;
  enabled: boolean;
}

export interface Transceiver {
  direction: string;
  readonly sender: { replaceTrack(track: MediaTrack | null): Promise<void> };
  readonly receiver: { readonly track: MediaTrack | null };
}

/** The part of the standard RTCPeerConnection that calls use. */
export interface PeerConnection {
  readonly connectionState:
    'new' | 'connecting' | 'connected' | 'disconnected' | 'failed' | 'closed';
  addTransceiver(kind: TrackKind, options: { direction: 'sendrecv' }): unknown;
  getTransceivers(): Transceiver[];
  createOffer(options: { iceRestart: boolean }): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  close(): void;
}

export interface PeerConnectionOptions {
  iceServers: IceServer[];
  onIceCandidate: (candidate: IceCandidate) => void;
  onConnectionStateChange: () => void;
}

/** An open microphone or camera. */
export interface Capture {
  readonly track: MediaTrack;
  release(): void;
}

export interface CallVideoProps {
  track: MediaTrack;
  isMirrored?: boolean;
  /** Draws this video above another one. */
  isOverlay?: boolean;
}

export interface WebRtc {
  createPeerConnection(options: PeerConnectionOptions): PeerConnection;
  captureMicrophone(): Promise<Capture>;
  captureCamera(facing: CameraFacing): Promise<Capture>;
  /** Fills its parent, and crops the video to do so. */
  VideoView: ComponentType<CallVideoProps>;
}
