import { type ReactElement, useEffect, useImperativeHandle, useRef } from 'react';
import type { VideoPlayerViewProps } from '../../../src/platform/media';
import { logRejection } from '../../../src/utils/errors';
import { SECOND_MS } from '../../../src/utils/time';
import { VideoElement } from './VideoElement';

export function BrowserVideoPlayerView({
  ref,
  style,
  uri,
  isPlaying,
  onProgress,
  onEnd,
  onError,
}: VideoPlayerViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useImperativeHandle(ref, () => ({
    seekTo(positionMs) {
      if (videoRef.current) videoRef.current.currentTime = positionMs / SECOND_MS;
    },
  }));

  useEffect(() => {
    const video = videoRef.current;
    if (video && isPlaying) logRejection('playVideo', video.play());
    else video?.pause();
  }, [isPlaying, uri]);

  return (
    <VideoElement
      ref={videoRef}
      style={style}
      objectFit="contain"
      src={uri}
      onTimeUpdate={({ currentTarget }) => onProgress(currentTarget.currentTime * SECOND_MS)}
      onEnded={onEnd}
      onError={({ currentTarget }) => onError(currentTarget.error)}
    />
  );
}
