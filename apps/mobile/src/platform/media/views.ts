import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { MediaFile } from './library';

export type CameraFacing = 'back' | 'front';

export interface CameraHandle {
  takePhoto(): Promise<MediaFile>;
  /** Resolves when the recording ends, by `stopRecording` or at one of the `limits`. */
  recordVideo(limits: { maxDurationMs: number; maxSize: number }): Promise<MediaFile>;
  stopRecording(): Promise<void>;
}

/** The caller holds the camera permission, and the microphone permission in `video` mode. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  style: StyleProp<ViewStyle>;
  mode: MediaFile['type'];
  facing: CameraFacing;
  /** The flash for a photo, or the torch in `video` mode. */
  isFlashOn: boolean;
  /** In bits per second. */
  videoBitRate: number;
  /** Called when the camera can capture, which it cannot just after `mode` or `facing` changes. */
  onReady: (capabilities: { hasFlash: boolean }) => void;
  onError: (error: unknown) => void;
}

/** Uses the back camera. The caller holds the camera permission. */
export interface QrScannerViewProps {
  style: StyleProp<ViewStyle>;
  /** Called repeatedly while a code is in view. */
  onCodeScanned: (text: string) => void;
  onError: (error: unknown) => void;
}

export interface VideoPlayerHandle {
  seekTo(positionMs: number): void;
}

/** Fits the video inside its bounds and draws no controls. */
export interface VideoPlayerViewProps {
  ref: Ref<VideoPlayerHandle>;
  style: StyleProp<ViewStyle>;
  uri: string;
  isPlaying: boolean;
  onProgress: (positionMs: number) => void;
  onEnd: () => void;
  onError: (error: unknown) => void;
}
