import type { ChunkCipher } from '@twonook/crypto';
import type { ComponentType } from 'react';
import type { AudioPlayer, AudioRecorder } from './audio';
import type { FileStorage, FileTransfers } from './files';
import type { FileExporter, ImageProcessor, Pickers } from './library';
import type { CameraViewProps, QrScannerViewProps, VideoPlayerViewProps } from './views';

export type * from './audio';
export type * from './files';
export type * from './library';
export type * from './views';

/** The members of Platform that handle files, pictures and sound. */
export interface MediaPlatform {
  files: FileStorage;
  fileTransfers: FileTransfers;
  chunkCipher: ChunkCipher;

  pickers: Pickers;
  imageProcessor: ImageProcessor;
  fileExporter: FileExporter;
  audioRecorder: AudioRecorder;
  audioPlayer: AudioPlayer;

  CameraView: ComponentType<CameraViewProps>;
  QrScannerView: ComponentType<QrScannerViewProps>;
  VideoPlayerView: ComponentType<VideoPlayerViewProps>;
}
