import type { Clock } from '../../platform/clock';
import { SECOND_MS } from '../../utils/time';

/** A smaller lag behind the monotonic clock is jitter, not a clock that was set back. */
const TOLERANCE_MS = SECOND_MS;

export interface ClockSnapshot {
  /** Server time minus the phone's wall time. */
  offsetMs: number;
  time: number;
}

/** Returns whether clocks restored from the two snapshots would agree within TOLERANCE_MS. */
export function areSnapshotsEquivalent(first: ClockSnapshot, second: ClockSnapshot): boolean {
  return first.offsetMs === second.offsetMs && Math.abs(first.time - second.time) < TOLERANCE_MS;
}

/** Estimates the server's time. Setting the phone's clock back does not turn the estimate back. */
export class ServerClock {
  private offsetMs: number;
  private lastTime: number;
  private lastMonotonicTime: number;

  constructor(
    private readonly clock: Clock,
    snapshot: ClockSnapshot,
  ) {
    this.offsetMs = snapshot.offsetMs;
    this.lastTime = snapshot.time;
    this.lastMonotonicTime = clock.getMonotonicTime();
  }

  getTime(): number {
    const elapsedMs = this.clock.getMonotonicTime() - this.lastMonotonicTime;
    const minimumTime = Math.round(this.lastTime + elapsedMs);
    const wallTime = this.clock.getWallTime();
    if (wallTime + this.offsetMs < minimumTime - TOLERANCE_MS) {
      this.offsetMs = minimumTime - wallTime;
    }
    this.lastTime = Math.round(wallTime + this.offsetMs);
    this.lastMonotonicTime += elapsedMs;
    return this.lastTime;
  }

  getMonotonicTime(): number {
    return this.clock.getMonotonicTime();
  }

  /**
   * Adopts `serverTime`, the answer to a request made at the monotonic time `requestedAt`. Returns
   * by how many milliseconds the estimate stepped back.
   */
  adoptServerTime(serverTime: number, requestedAt: number): number {
    const roundTripMs = Math.round(this.getMonotonicTime() - requestedAt);
    const estimate = this.getTime();
    // The true time lies within one round trip after `serverTime`.
    this.lastTime = Math.min(Math.max(estimate, serverTime), serverTime + roundTripMs);
    this.offsetMs += this.lastTime - estimate;
    return Math.max(0, estimate - this.lastTime);
  }

  takeSnapshot(): ClockSnapshot {
    const time = this.getTime();
    return { time, offsetMs: this.offsetMs };
  }
}
