import { type ReactElement, useEffect, useRef } from 'react';
import type { CallVideoProps } from '../../../src/platform/webrtc';

export function BrowserCallVideo({ track, isMirrored }: CallVideoProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current && track instanceof MediaStreamTrack) {
      videoRef.current.srcObject = new MediaStream([track]);
    }
  }, [track]);

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      aria-hidden
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        transform: isMirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
