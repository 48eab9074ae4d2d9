import type { Size } from '../../../src/utils/geometry';

/** Resolves when the video's first frame can be drawn. */
export function loadVideo(uri: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video');
    // At `loadeddata`, Chromium can still draw a black frame.
    video.onloadeddata = () => (video.currentTime = 0);
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error('the browser cannot decode the video'));
    video.preload = 'auto';
    video.src = uri;
  });
}

export function getVideoSize(video: HTMLVideoElement): Size {
  return { width: video.videoWidth, height: video.videoHeight };
}

export function drawToCanvas(source: CanvasImageSource, size: Size): CanvasRenderingContext2D {
  const { width, height } = size;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('the canvas has no 2D context');
  context.drawImage(source, 0, 0, width, height);
  return context;
}

/** `quality` is from 0 to 100. `toBlob` would wait for idle time, which takes seconds under load. */
export async function encodeJpeg(
  source: CanvasImageSource,
  size: Size,
  quality: number,
): Promise<Blob> {
  const dataUrl = drawToCanvas(source, size).canvas.toDataURL('image/jpeg', quality / 100);
  return (await fetch(dataUrl)).blob();
}

/** Starts `recorder`, and resolves to what it recorded once it stops. */
export function recordBlob(recorder: MediaRecorder): Promise<Blob> {
  return new Promise((resolve, reject) => {
    recorder.ondataavailable = ({ data }) => resolve(data);
    recorder.onerror = () => reject(new Error('MediaRecorder failed'));
    recorder.start();
  });
}

export function stopStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}
