import { type AudioSet, createSound } from 'react-native-nitro-sound';
import type { AudioPlayer, AudioRecorder } from '../../platform/media';
import { createTemporaryPath } from './file-storage';

const EVENT_INTERVAL_SEC = 0.1;

/** Mono AAC in an MPEG-4 file, which is also the library's default format on Android. */
const VOICE_SETTINGS: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 64_000,
  AVFormatIDKeyIOS: 'aac',
};

export function createAudioRecorder(): AudioRecorder {
  return {
    async startRecording(onLevel) {
      const path = await createTemporaryPath('recording.m4a');
      const sound = createSound();
      sound.setSubscriptionDuration(EVENT_INTERVAL_SEC);
      sound.addRecordBackListener(({ currentMetering }) => onLevel(currentMetering ?? -Infinity));
      await sound.startRecorder(path, VOICE_SETTINGS, true);
      return {
        path,
        mimeType: 'audio/mp4',
        async stop() {
          sound.removeRecordBackListener();
          await sound.stopRecorder();
        },
      };
    },
  };
}

export function createAudioPlayer(): AudioPlayer {
  return {
    async startPlayback({ path, positionMs, speed, onProgress, onEnd }) {
      const sound = createSound();
      async function stop(): Promise<void> {
        sound.removePlayBackListener();
        sound.removePlaybackEndListener();
        await sound.stopPlayer();
      }

      sound.setSubscriptionDuration(EVENT_INTERVAL_SEC);
      sound.addPlaybackEndListener(onEnd);
      try {
        // The library has no player to configure before it plays.
        await sound.startPlayer(path);
        if (positionMs > 0) await sound.seekToPlayer(positionMs);
        await sound.setPlaybackSpeed(speed);
      } catch (error) {
        await stop();
        throw error;
      }
      sound.addPlayBackListener(({ currentPosition }) => onProgress(currentPosition));
      return { stop };
    },
  };
}
