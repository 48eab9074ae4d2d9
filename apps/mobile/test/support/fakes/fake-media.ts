import { createCipheriv, createDecipheriv } from 'node:crypto';
import { createNativeChunkCipher } from '@twonook/crypto';
import type {
  AudioPlayback,
  AudioPlayer,
  AudioRecorder,
  AudioRecording,
  ImageProcessor,
  MediaPlatform,
  PlaybackRequest,
} from '../../../src/platform/media';
import type { AppProcess } from '../app-process';
import { DiskFileStorage } from './disk-file-storage';
import { NodeFileTransfers } from './node-file-transfers';

export const RECORDED_AUDIO = 'recorded audio';
export const RENDERED_JPEG = 'rendered JPEG';

class FakeAudioRecorder implements AudioRecorder {
  /** Null while the microphone is off. */
  emitLevel: ((decibels: number) => void) | null = null;

  constructor(private readonly files: DiskFileStorage) {}

  async startRecording(onLevel: (decibels: number) => void): Promise<AudioRecording> {
    const path = await this.files.writeTemporaryFile(RECORDED_AUDIO);
    this.emitLevel = onLevel;
    const stop = async (): Promise<void> => {
      this.emitLevel = null;
    };
    return { path, mimeType: 'audio/mp4', stop };
  }
}

class FakeAudioPlayer implements AudioPlayer {
  /** The requests that are playing now. */
  requests: PlaybackRequest[] = [];

  async startPlayback(request: PlaybackRequest): Promise<AudioPlayback> {
    this.requests.push(request);
    const stop = async (): Promise<void> => {
      this.requests = this.requests.filter((other) => other !== request);
    };
    return { stop };
  }
}

/** Real files, real HTTP and the phone's cipher adapter. Codecs and views are fakes. */
export class FakeMedia {
  readonly files = new DiskFileStorage();
  readonly fileTransfers = new NodeFileTransfers();
  readonly chunkCipher = createNativeChunkCipher({ createCipheriv, createDecipheriv });
  readonly audioRecorder = new FakeAudioRecorder(this.files);
  readonly audioPlayer = new FakeAudioPlayer();
  readonly imageProcessor: ImageProcessor = {
    renderJpeg: async () => ({
      bytes: Buffer.from(RENDERED_JPEG),
      sourceWidth: 400,
      sourceHeight: 300,
    }),
  };

  createPlatform(appProcess: AppProcess): MediaPlatform {
    return {
      files: appProcess.guardStorage(this.files),
      fileTransfers: appProcess.guardStorage(this.fileTransfers),
      chunkCipher: this.chunkCipher,

      pickers: { pickMedia: async () => [], pickDocuments: async () => [] },
      imageProcessor: this.imageProcessor,
      fileExporter: { saveToGallery: async () => undefined, shareFile: async () => undefined },
      audioRecorder: this.audioRecorder,
      audioPlayer: this.audioPlayer,

      CameraView: () => null,
      QrScannerView: () => null,
      VideoPlayerView: () => null,
    };
  }
}
