import { createStore } from 'zustand/vanilla';
import type { CallAudio } from '../../src/platform/call-audio';

interface CallAudioState {
  isSessionActive: boolean;
  isSpeakerOn: boolean;
  /** `busy` stays set until the next session. */
  tone: 'ringback' | 'busy' | null;
}

export class FakeCallAudio implements CallAudio {
  readonly store = createStore<CallAudioState>(() => ({
    isSessionActive: false,
    isSpeakerOn: false,
    tone: null,
  }));

  startSession(): void {
    this.store.setState({ isSessionActive: true, tone: null });
  }

  setSpeakerEnabled(isSpeakerOn: boolean): void {
    this.store.setState({ isSpeakerOn });
  }

  startRingback(): void {
    this.store.setState({ tone: 'ringback' });
  }

  stopRingback(): void {
    this.store.setState({ tone: null });
  }

  stopSession({ playsBusyTone }: { playsBusyTone: boolean }): void {
    this.store.setState({
      isSessionActive: false,
      isSpeakerOn: false,
      tone: playsBusyTone ? 'busy' : null,
    });
  }
}
