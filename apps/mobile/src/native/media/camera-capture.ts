import type { CameraPhotoOutput, CameraVideoOutput, Recorder } from 'react-native-vision-camera';
import type { CameraHandle, MediaFile } from '../../platform/media';
import { SECOND_MS } from '../../utils/time';
import { createTemporaryPath, getFileSize, moveToTemporaryFile } from './file-storage';

export interface VideoRecording {
  recorder: Recorder;
  /** Settles when the recording ends. */
  result: Promise<MediaFile>;
}

export async function capturePhoto(
  output: CameraPhotoOutput,
  isFlashOn: boolean,
): Promise<MediaFile> {
  const { filePath } = await output.capturePhotoToFile({ flashMode: isFlashOn ? 'on' : 'off' }, {});
  const path = await moveToTemporaryFile(filePath, 'photo.jpg');
  return { type: 'image', path, mimeType: 'image/jpeg', size: await getFileSize(path) };
}

export async function startVideoRecording(
  output: CameraVideoOutput,
  { maxDurationMs, maxSize }: Parameters<CameraHandle['recordVideo']>[0],
): Promise<VideoRecording> {
  const path = await createTemporaryPath('video.mp4');
  const recorder = await output.createRecorder({
    filePath: path,
    maxDuration: maxDurationMs / SECOND_MS,
    maxFileSize: maxSize,
  });

  let started = Promise.resolve();
  const finished = new Promise((resolve, reject) => {
    started = recorder.startRecording(resolve, reject);
  });
  await started;
  const startTime = Date.now();

  const result = finished.then(async (): Promise<MediaFile> => {
    const durationMs = Math.min(maxDurationMs, Math.max(0, Date.now() - startTime));
    return {
      type: 'video',
      path,
      mimeType: 'video/mp4',
      size: await getFileSize(path),
      durationMs,
    };
  });
  return { recorder, result };
}
