import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import type { Clock } from '../../../src/platform/clock';
import type { MediaPlatform } from '../../../src/platform/media';
import { createBrowserAudioPlayer, createBrowserAudioRecorder } from './browser-audio';
import { BrowserCamera } from './browser-camera';
import { BrowserFileStorage } from './browser-file-storage';
import { createBrowserFileTransfers } from './browser-file-transfers';
import {
  createBrowserFileExporter,
  createBrowserImageProcessor,
  createBrowserPickers,
} from './browser-library';
import { BrowserCameraView } from './BrowserCameraView';
import { BrowserQrScannerView } from './BrowserQrScannerView';
import { BrowserVideoPlayerView } from './BrowserVideoPlayerView';

/** The stand-ins that have controls of their own. */
interface BrowserMediaControls {
  files: BrowserFileStorage;
  camera: BrowserCamera;
}

export function createBrowserMedia(
  phoneName: string,
  clock: Clock,
): MediaPlatform & BrowserMediaControls {
  const files = new BrowserFileStorage(`${phoneName}-files`);
  const camera = new BrowserCamera();
  return {
    files,
    camera,
    fileTransfers: createBrowserFileTransfers(files),
    // Web Crypto has no ChaCha20.
    chunkCipher: {
      encrypt: (key, nonce, plaintext) => xchacha20poly1305(key, nonce).encrypt(plaintext),
      decrypt: (key, nonce, ciphertext) => xchacha20poly1305(key, nonce).decrypt(ciphertext),
    },

    pickers: createBrowserPickers(files),
    imageProcessor: createBrowserImageProcessor(files),
    fileExporter: createBrowserFileExporter(files),
    audioRecorder: createBrowserAudioRecorder(files),
    audioPlayer: createBrowserAudioPlayer(files),

    CameraView: (props) => (
      <BrowserCameraView {...props} camera={camera} files={files} clock={clock} />
    ),
    QrScannerView: (props) => <BrowserQrScannerView {...props} camera={camera} />,
    VideoPlayerView: BrowserVideoPlayerView,
  };
}
