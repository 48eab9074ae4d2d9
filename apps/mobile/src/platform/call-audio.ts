/** A call's tones and audio route, with the proximity sensor and the screen's wake lock. */
export interface CallAudio {
  startSession(): void;
  /** Disabling returns to the headset if there is one, and to the earpiece otherwise. */
  setSpeakerEnabled(isEnabled: boolean): void;
  startRingback(): void;
  stopRingback(): void;
  /** Also stops the ringback. The busy tone lasts about three seconds. */
  stopSession(options: { playsBusyTone: boolean }): void;
}
