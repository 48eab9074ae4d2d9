import type { Clock } from '../platform/clock';

/** A restartable timer with at most one pending callback. */
export class Timer {
  private cancelPending: (() => void) | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly callback: () => void,
  ) {}

  start(delayMs: number): void {
    this.stop();
    this.cancelPending = this.clock.setTimer(this.callback, Math.max(0, delayMs));
  }

  stop(): void {
    this.cancelPending?.();
    this.cancelPending = null;
  }
}
