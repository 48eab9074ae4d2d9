import { type ReactElement, useImperativeHandle, useRef } from 'react';
import type { Clock } from '../../../src/platform/clock';
import type { CameraViewProps } from '../../../src/platform/media';
import { type BrowserCamera, useCameraStream } from './browser-camera';
import type { BrowserFileStorage } from './browser-file-storage';
import { encodeJpeg, getVideoSize, recordBlob } from './media-elements';
import { VideoElement } from './VideoElement';

const PHOTO_QUALITY = 90;
const VIDEO_MIME_TYPE = 'video/mp4';

interface BrowserCameraViewProps extends CameraViewProps {
  camera: BrowserCamera;
  files: BrowserFileStorage;
  clock: Clock;
}

export function BrowserCameraView({
  camera,
  files,
  clock,
  ref,
  style,
  mode,
  facing,
  videoBitRate,
  onReady,
  onError,
}: BrowserCameraViewProps): ReactElement {
  const videoRef = useCameraStream(camera, { facing, hasAudio: mode === 'video' }, onError);
  const recorderRef = useRef<MediaRecorder>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const video = videoRef.current;
      if (!video) throw new Error('the camera is not ready');
      const blob = await encodeJpeg(video, getVideoSize(video), PHOTO_QUALITY);
      const path = await files.writeTemporaryBlob(blob);
      return { type: 'image', path, mimeType: blob.type, size: blob.size };
    },

    async recordVideo({ maxDurationMs }) {
      const stream = videoRef.current?.srcObject;
      if (!(stream instanceof MediaStream)) throw new Error('the camera is not ready');
      const options = { mimeType: VIDEO_MIME_TYPE, videoBitsPerSecond: videoBitRate };
      const recorder = new MediaRecorder(stream, options);
      recorderRef.current = recorder;
      const startTime = clock.getMonotonicTime();
      const cancelTimer = clock.setTimer(() => recorder.stop(), maxDurationMs);
      const blob = await recordBlob(recorder).finally(cancelTimer);
      const durationMs = Math.min(maxDurationMs, clock.getMonotonicTime() - startTime);
      const path = await files.writeTemporaryBlob(blob);
      return { type: 'video', path, mimeType: VIDEO_MIME_TYPE, size: blob.size, durationMs };
    },

    stopRecording() {
      recorderRef.current?.stop();
      return Promise.resolve();
    },
  }));

  return (
    <VideoElement
      // A new element, because the previous stream can still report that it plays.
      key={`${mode}/${facing}`}
      ref={videoRef}
      style={style}
      objectFit="contain"
      isMirrored={facing === 'front'}
      autoPlay
      muted
      onPlaying={() => onReady({ hasFlash: facing === 'back' })}
    />
  );
}
