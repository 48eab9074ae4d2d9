import { type ReactElement, useImperativeHandle, useMemo, useRef } from 'react';
import Video, { type VideoRef, ViewType } from 'react-native-video';
import type { VideoPlayerViewProps } from '../../platform/media';
import { SECOND_MS } from '../../utils/time';

export function VideoPlayerView({
  ref,
  style,
  uri,
  isPlaying,
  onProgress,
  onEnd,
  onError,
}: VideoPlayerViewProps): ReactElement {
  const videoRef = useRef<VideoRef>(null);
  const source = useMemo(() => ({ uri }), [uri]);
  useImperativeHandle(ref, () => ({
    seekTo: (positionMs) => videoRef.current?.seek(positionMs / SECOND_MS),
  }));

  return (
    <Video
      ref={videoRef}
      style={style}
      source={source}
      paused={!isPlaying}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      // Android's default SurfaceView does not follow the viewer's transforms.
      viewType={ViewType.TEXTURE}
      onProgress={({ currentTime }) => onProgress(currentTime * SECOND_MS)}
      onEnd={onEnd}
      onError={onError}
    />
  );
}
