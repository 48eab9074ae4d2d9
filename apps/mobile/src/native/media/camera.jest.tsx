import { act, render, screen, waitFor } from '@testing-library/react-native';
import { encodeQR } from 'qr';
import { createRef } from 'react';
import { Platform } from 'react-native';
import {
  Camera,
  useObjectOutput,
  usePhotoOutput,
  useVideoOutput,
} from 'react-native-vision-camera';
import { CameraView } from './CameraView';
import { QrScannerView } from './QrScannerView';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  isScannedCode: (object) => 'value' in object,
  useCameraDevice: (facing) => ({ hasFlash: facing === 'back', hasTorch: facing === 'back' }),
  useObjectOutput: jest.fn(),
  usePhotoOutput: jest.fn(),
  useVideoOutput: jest.fn(),
}));
jest.mock('./file-storage', () => ({
  createTemporaryPath: async (name) => `/caches/${name}`,
  moveToTemporaryFile: async (_, name) => `/caches/${name}`,
  getFileSize: async () => 2048,
}));

async function renderCamera(props) {
  const ref = createRef();
  await render(<CameraView ref={ref} facing="back" onReady={jest.fn()} {...props} />);
  return ref.current;
}

function createSnapshot(text) {
  const modules = encodeQR(text, 'raw', { scale: 4, border: 4 });
  const pixels = modules
    .flat()
    .flatMap((isDark) => (isDark ? [0, 0, 0, 255] : [255, 255, 255, 255]));
  const size = { width: modules.length, height: modules.length };
  const image = {
    ...size,
    resizeAsync: async () => image,
    toRawPixelDataAsync: async () => ({ ...size, buffer: Uint8Array.from(pixels).buffer }),
    dispose: jest.fn(),
  };
  return image;
}

describe('the camera', () => {
  it.each([
    ['back', 'on'],
    ['front', 'off'],
  ])('facing %s takes a flash photo with the flash %s', async (facing, flashMode) => {
    const capturePhotoToFile = jest.fn(async () => ({ filePath: '/tmp/1.jpg' }));
    usePhotoOutput.mockReturnValue({ capturePhotoToFile });
    const camera = await renderCamera({ mode: 'image', facing, isFlashOn: true });

    await expect(camera.takePhoto()).resolves.toMatchObject({ path: '/caches/photo.jpg' });
    expect(capturePhotoToFile).toHaveBeenCalledWith({ flashMode }, {});
  });

  it('is ready after a switch only once the other camera is configured', async () => {
    const onReady = jest.fn();
    await render(<CameraView mode="image" facing="back" onReady={onReady} />);
    await act(async () => Camera.mock.lastCall[0].onConfigured());
    await act(async () => Camera.mock.lastCall[0].onStarted());

    await screen.rerender(<CameraView mode="image" facing="front" onReady={onReady} />);
    expect(onReady.mock.calls).toEqual([[{ hasFlash: true }]]);
    await act(async () => Camera.mock.lastCall[0].onConfigured());

    expect(onReady).toHaveBeenLastCalledWith({ hasFlash: false });
  });

  it('delivers a video that the recorder ends at its limit', async () => {
    const createRecorder = jest.fn(async () => ({
      startRecording: async (onFinished) => onFinished(),
    }));
    useVideoOutput.mockReturnValue({ createRecorder });
    const camera = await renderCamera({ mode: 'video' });

    const video = await camera.recordVideo({ maxDurationMs: 180_000, maxSize: 5000 });

    expect(createRecorder).toHaveBeenCalledWith({
      filePath: video.path,
      maxDuration: 180,
      maxFileSize: 5000,
    });
  });
});

describe('the QR scanner', () => {
  it('reports what the system scans on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const onCodeScanned = jest.fn();
    await render(<QrScannerView onCodeScanned={onCodeScanned} />);

    useObjectOutput.mock.lastCall[0].onObjectsScanned([{ value: 'safety code' }]);

    expect(onCodeScanned).toHaveBeenCalledWith('safety code');
  });

  it('decodes a snapshot on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const onCodeScanned = jest.fn();
    await render(<QrScannerView onCodeScanned={onCodeScanned} />);

    const { ref, onPreviewStarted } = Camera.mock.lastCall[0];
    ref.current = { takeSnapshot: async () => createSnapshot('safety code') };
    await act(async () => onPreviewStarted());

    await waitFor(() => expect(onCodeScanned).toHaveBeenCalledWith('safety code'), {
      timeout: 30_000,
    });
    await screen.unmount();
  });
});
