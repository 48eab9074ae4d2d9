import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showErrorToast } from '../../components';
import type { StoredFile } from '../../database/attachment-queries';
import { useChat, useRejectionToast } from '../../hooks';
import { useIsInCall } from '../attachments/use-interruption';

export interface VoicePlayback {
  /** Whether this note is the one that is playing or paused. */
  isCurrent: boolean;
  isPlaying: boolean;
  positionMs: number;
  speed: number;
  togglePlayback: () => void;
  seekTo: (positionMs: number) => void;
  cycleSpeed: () => void;
}

export function useVoicePlayback(file: StoredFile, onStarted?: () => Promise<void>): VoicePlayback {
  const { t } = useTranslation();
  const { voicePlayer, voiceRecorder } = useChat().attachments;
  const isInCall = useIsInCall();
  const showRejection = useRejectionToast();
  const state = useStore(voicePlayer.store, (player) =>
    player.file?.id === file.id ? player : null,
  );

  async function startPlayback(): Promise<void> {
    await voiceRecorder.stopRecording();
    await voicePlayer.playFile(file);
    await onStarted?.();
  }

  function togglePlayback(): void {
    if (isInCall) showErrorToast(t('media.errors.inCall'));
    else if (state?.isPlaying) showRejection('pausePlayback', voicePlayer.pausePlayback());
    else showRejection('startPlayback', startPlayback());
  }

  return {
    isCurrent: state !== null,
    isPlaying: state?.isPlaying ?? false,
    positionMs: state?.positionMs ?? 0,
    speed: state?.speed ?? 1,
    togglePlayback,
    seekTo: (positionMs) => showRejection('seekTo', voicePlayer.seekTo(file, positionMs)),
    cycleSpeed: () => showRejection('cycleSpeed', voicePlayer.cycleSpeed()),
  };
}
