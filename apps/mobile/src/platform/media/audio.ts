export interface AudioRecording {
  /** A temporary file, which the caller deletes. It is complete after `stop`. */
  path: string;
  mimeType: string;
  stop(): Promise<void>;
}

export interface AudioRecorder {
  /** `onLevel` receives the input level in dBFS about ten times a second. */
  startRecording(onLevel: (decibels: number) => void): Promise<AudioRecording>;
}

export interface PlaybackRequest {
  path: string;
  positionMs: number;
  speed: number;
  onProgress: (positionMs: number) => void;
  onEnd: () => void;
}

export interface AudioPlayback {
  /** Releases the player, which is also needed after `onEnd`. No callback follows it. */
  stop(): Promise<void>;
}

export interface AudioPlayer {
  startPlayback(request: PlaybackRequest): Promise<AudioPlayback>;
}
