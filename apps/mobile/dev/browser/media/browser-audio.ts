import type { AudioPlayer, AudioRecorder } from '../../../src/platform/media';
import { SECOND_MS } from '../../../src/utils/time';
import type { BrowserFileStorage } from './browser-file-storage';
import { recordBlob, stopStream } from './media-elements';

const EVENT_INTERVAL_MS = 100;
const MIME_TYPE = 'audio/mp4';

function measurePeakDecibels(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return 20 * Math.log10(Math.max(...samples.map(Math.abs)));
}

export function createBrowserAudioRecorder(files: BrowserFileStorage): AudioRecorder {
  return {
    async startRecording(onLevel) {
      const path = await files.createTemporaryPath('recording.m4a');
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      const recorder = new MediaRecorder(stream, { mimeType: MIME_TYPE });
      const recordedBlob = recordBlob(recorder);

      const context = new AudioContext();
      const analyser = new AnalyserNode(context, { fftSize: 4096 });
      context.createMediaStreamSource(stream).connect(analyser);
      const timer = setInterval(() => onLevel(measurePeakDecibels(analyser)), EVENT_INTERVAL_MS);

      return {
        path,
        mimeType: MIME_TYPE,
        async stop() {
          clearInterval(timer);
          recorder.stop();
          stopStream(stream);
          await Promise.all([context.close(), files.writeBlob(path, await recordedBlob)]);
        },
      };
    },
  };
}

export function createBrowserAudioPlayer(files: BrowserFileStorage): AudioPlayer {
  return {
    async startPlayback({ path, positionMs, speed, onProgress, onEnd }) {
      const audio = new Audio(files.getFileUri(path));
      audio.currentTime = positionMs / SECOND_MS;
      audio.playbackRate = speed;
      audio.onended = onEnd;
      await audio.play();
      const timer = setInterval(() => onProgress(audio.currentTime * SECOND_MS), EVENT_INTERVAL_MS);
      return {
        stop() {
          clearInterval(timer);
          audio.onended = null;
          audio.pause();
          return Promise.resolve();
        },
      };
    },
  };
}
