import { type ComponentType, type ReactElement, useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { MediaStream, MediaStreamTrack, RTCView } from 'react-native-webrtc';
import type { CallVideoProps, MediaTrack } from '../../platform/webrtc';

/** The stream that `getUserMedia` returned for each captured track. */
export type CaptureStreams = WeakMap<MediaTrack, MediaStream>;

type StreamViewProps = Omit<CallVideoProps, 'track'> & { stream: MediaStream };

function StreamView({ stream, isMirrored, isOverlay }: StreamViewProps): ReactElement {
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

function RemoteTrackView({ track, ...props }: CallVideoProps): ReactElement {
  const stream = useMemo(
    () => new MediaStream(track instanceof MediaStreamTrack ? [track] : []),
    [track],
  );
  // The track belongs to its peer connection, so only the stream is released.
  useEffect(() => () => stream.release(false), [stream]);

  return <StreamView {...props} stream={stream} />;
}

/**
 * A captured track is never added to a second stream. It is released before its view unmounts, and
 * Android crashes on the release of a stream that still holds a released track.
 */
export function createCallVideoView(captureStreams: CaptureStreams): ComponentType<CallVideoProps> {
  return function CallVideoView({ track, ...props }: CallVideoProps): ReactElement {
    const stream = captureStreams.get(track);
    if (stream) return <StreamView {...props} stream={stream} />;
    return <RemoteTrackView {...props} track={track} />;
  };
}
