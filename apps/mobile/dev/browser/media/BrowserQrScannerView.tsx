import { type ReactElement, useEffect, useEffectEvent } from 'react';
import type { QrScannerViewProps } from '../../../src/platform/media';
import { findQrCode } from '../../../src/utils/qr-code';
import { type BrowserCamera, useCameraStream } from './browser-camera';
import { drawToCanvas, getVideoSize } from './media-elements';
import { VideoElement } from './VideoElement';

const SCAN_INTERVAL_MS = 300;

export function BrowserQrScannerView({
  camera,
  style,
  onCodeScanned,
  onError,
}: QrScannerViewProps & { camera: BrowserCamera }): ReactElement {
  const videoRef = useCameraStream(camera, { facing: 'back', hasAudio: false }, onError);

  const scanFrame = useEffectEvent(() => {
    const video = videoRef.current;
    if (!video?.videoWidth) return;
    const size = getVideoSize(video);
    const text = findQrCode(drawToCanvas(video, size).getImageData(0, 0, size.width, size.height));
    if (text !== null) onCodeScanned(text);
  });

  useEffect(() => {
    const timer = setInterval(() => scanFrame(), SCAN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return <VideoElement ref={videoRef} style={style} objectFit="cover" autoPlay muted />;
}
