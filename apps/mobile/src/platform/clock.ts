export interface Clock {
  /** Unix time in milliseconds. The user can set it to anything. */
  getWallTime(): number;
  /** Milliseconds from an arbitrary origin. Never decreases, but can pause while the phone sleeps. */
  getMonotonicTime(): number;
  /** Returns a function that cancels the timer. Timers do not fire while the app is suspended. */
  setTimer(callback: () => void, delayMs: number): () => void;
  /** Resolves when the JavaScript thread has no input to handle and no frame to render. */
  waitUntilIdle(): Promise<void>;
}
