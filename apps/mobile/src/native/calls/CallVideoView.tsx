import { type ReactElement, useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { MediaStream, MediaStreamTrack, RTCView } from 'react-native-webrtc';
import type { CallVideoProps } from '../../platform/webrtc';

export function CallVideoView({ track, isMirrored, isOverlay }: CallVideoProps): ReactElement {
  const stream = useMemo(
    () => new MediaStream(track instanceof MediaStreamTrack ? [track] : []),
    [track],
  );
  // The track belongs to its capture or its peer connection, so only the stream is released.
  useEffect(() => () => stream.release(false), [stream]);

  return (
    <RTCView
      streamURL={stream.toURL()}
      mirror={isMirrored}
      objectFit="cover"
      zOrder={isOverlay ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}
