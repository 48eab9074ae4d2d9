import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { showErrorToast } from '../../components';
import { useServices } from '../../hooks';
import type { VideoPlayerHandle } from '../../platform/media';
import { logError } from '../../utils/errors';
import { useInterruption, useIsInCall } from './use-interruption';

export interface VideoPlayback {
  /** Fills its parent. Null while there is nothing to play. */
  view: ReactElement | null;
  isPlaying: boolean;
  positionMs: number;
  togglePlayback: () => void;
  seekTo: (positionMs: number) => void;
}

/** Plays `uri`, and starts over when it changes. The caller places the view and the controls. */
export function useVideoPlayback(
  uri: string | undefined,
  { startsPlaying }: { startsPlaying: boolean },
): VideoPlayback {
  const { t } = useTranslation();
  const { VideoPlayerView } = useServices().platform;
  const isInCall = useIsInCall();
  const playerRef = useRef<VideoPlayerHandle>(null);
  const initialState = { uri, isPlaying: startsPlaying && !isInCall, positionMs: 0 };
  const [state, setState] = useState(initialState);
  if (state.uri !== uri) setState(initialState);

  function updateState(changes: Partial<typeof state>): void {
    setState((current) => ({ ...current, ...changes }));
  }
  useInterruption(() => updateState({ isPlaying: false }));

  function togglePlayback(): void {
    if (isInCall) showErrorToast(t('media.errors.inCall'));
    else updateState({ isPlaying: !state.isPlaying });
  }

  function seekTo(positionMs: number): void {
    playerRef.current?.seekTo(positionMs);
    updateState({ positionMs });
  }

  function handleEnd(): void {
    updateState({ isPlaying: false });
    seekTo(0);
  }

  function handleError(error: unknown): void {
    logError('playVideo', error);
    updateState({ isPlaying: false });
    showErrorToast(t('media.errors.cannotOpen'));
  }

  const view =
    uri === undefined || isInCall ? null : (
      <VideoPlayerView
        key={uri}
        ref={playerRef}
        style={StyleSheet.absoluteFill}
        uri={uri}
        isPlaying={state.isPlaying}
        onProgress={(positionMs) => updateState({ positionMs })}
        onEnd={handleEnd}
        onError={handleError}
      />
    );
  return { view, isPlaying: state.isPlaying, positionMs: state.positionMs, togglePlayback, seekTo };
}
