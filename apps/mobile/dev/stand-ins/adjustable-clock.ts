import type { Clock } from '../../src/platform/clock';

interface PendingTimer {
  callback: () => void;
  dueTime: number;
  handle?: ReturnType<typeof setTimeout>;
}

/** Runs at real speed, and can jump forward. */
export class AdjustableClock implements Clock {
  private readonly timers = new Set<PendingTimer>();
  private monotonicOffsetMs = 0;

  constructor(public wallOffsetMs = 0) {}

  getWallTime(): number {
    return Date.now() + this.wallOffsetMs;
  }

  getMonotonicTime(): number {
    return performance.now() + this.monotonicOffsetMs;
  }

  setTimer(callback: () => void, delayMs: number): () => void {
    const timer = { callback, dueTime: this.getMonotonicTime() + delayMs };
    this.scheduleTimer(timer);
    return () => this.cancelTimer(timer);
  }

  waitUntilIdle(): Promise<void> {
    return new Promise((resolve) => this.setTimer(resolve, 0));
  }

  /** Jumps forward in one step, and fires the timers that are then due in the order of due time. */
  advance(durationMs: number): void {
    this.monotonicOffsetMs += durationMs;
    this.wallOffsetMs += durationMs;
    for (const timer of [...this.timers].sort((a, b) => a.dueTime - b.dueTime)) {
      if (!this.timers.has(timer)) continue;
      if (timer.dueTime <= this.getMonotonicTime()) this.fireTimer(timer);
      else this.scheduleTimer(timer);
    }
  }

  /** Changes the date as a user does in the system settings: no time passes and no timer fires. */
  shiftWallTime(offsetMs: number): void {
    this.wallOffsetMs += offsetMs;
  }

  private scheduleTimer(timer: PendingTimer): void {
    clearTimeout(timer.handle);
    this.timers.add(timer);
    const delayMs = Math.max(0, Math.ceil(timer.dueTime - this.getMonotonicTime()));
    timer.handle = setTimeout(() => this.fireTimer(timer), delayMs);
  }

  private fireTimer(timer: PendingTimer): void {
    this.cancelTimer(timer);
    timer.callback();
  }

  private cancelTimer(timer: PendingTimer): void {
    clearTimeout(timer.handle);
    this.timers.delete(timer);
  }
}
