import { createNativeChunkCipher } from '@twonook/crypto';
import { createCipheriv, createDecipheriv } from 'react-native-quick-crypto';
import type { MediaPlatform } from '../../platform/media';
import { createAudioPlayer, createAudioRecorder } from './audio';
import { CameraView } from './CameraView';
import { createFileExporter } from './file-exporter';
import { createFileStorage } from './file-storage';
import { createFileTransfers } from './file-transfers';
import { createImageProcessor } from './image-processor';
import { createPickers } from './pickers';
import { QrScannerView } from './QrScannerView';
import { VideoPlayerView } from './VideoPlayerView';

export function createNativeMedia(): MediaPlatform {
  const files = createFileStorage();
  return {
    files,
    fileTransfers: createFileTransfers(),
    chunkCipher: createNativeChunkCipher({ createCipheriv, createDecipheriv }),

    pickers: createPickers(),
    imageProcessor: createImageProcessor(files),
    fileExporter: createFileExporter(),
    audioRecorder: createAudioRecorder(),
    audioPlayer: createAudioPlayer(),

    CameraView,
    QrScannerView,
    VideoPlayerView,
  };
}
