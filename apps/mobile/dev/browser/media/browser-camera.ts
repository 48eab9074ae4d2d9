import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import type { CameraFacing } from '../../../src/platform/media';
import { drawToCanvas, stopStream } from './media-elements';

const PICTURE_FRAME_INTERVAL_MS = 100;

/** The browser's camera, in front of which a test can hold a picture. */
export class BrowserCamera {
  readonly store = createStore<{ pictureUrl: string | null }>(() => ({ pictureUrl: null }));

  /** `pictureUrl` is any image URL, such as a data URL. Null returns to the real camera. */
  showPicture(pictureUrl: string | null): void {
    this.store.setState({ pictureUrl });
  }
}

async function openPictureStream(pictureUrl: string): Promise<MediaStream> {
  const image = Object.assign(new Image(), { src: pictureUrl });
  await image.decode();
  const context = drawToCanvas(image, image);
  const stream = context.canvas.captureStream();
  // A canvas emits a frame only when it is drawn to.
  const timer = setInterval(() => {
    if (stream.active) context.drawImage(image, 0, 0);
    else clearInterval(timer);
  }, PICTURE_FRAME_INTERVAL_MS);
  return stream;
}

/** Returns the ref for a video element, in which the camera then plays. */
export function useCameraStream(
  camera: BrowserCamera,
  { facing, hasAudio }: { facing: CameraFacing; hasAudio: boolean },
  onError: (error: unknown) => void,
): RefObject<HTMLVideoElement | null> {
  const videoRef = useRef<HTMLVideoElement>(null);
  const pictureUrl = useStore(camera.store, (state) => state.pictureUrl);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const video = { facingMode: facing === 'front' ? 'user' : 'environment' };
    const request = pictureUrl
      ? openPictureStream(pictureUrl)
      : navigator.mediaDevices.getUserMedia({ video, audio: hasAudio });
    let isClosed = false;
    let openStream: MediaStream | undefined;
    request.then(
      (stream) => {
        openStream = stream;
        if (isClosed || !videoRef.current) stopStream(stream);
        else videoRef.current.srcObject = stream;
      },
      (error: unknown) => reportError(error),
    );
    return () => {
      isClosed = true;
      if (openStream) stopStream(openStream);
    };
  }, [facing, hasAudio, pictureUrl]);

  return videoRef;
}
