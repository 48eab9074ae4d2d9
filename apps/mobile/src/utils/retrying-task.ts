import type { Clock } from '../platform/clock';
import { logError } from './errors';
import { SECOND_MS } from './time';
import { Timer } from './timer';

const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

/**
 * Runs `task` on request, never concurrently. A request during a run causes one more run, and a
 * failed run is retried with exponential backoff.
 */
export class RetryingTask {
  private readonly retryTimer: Timer;
  private activeRun: Promise<void> | null = null;
  private isRequested = false;
  private isBackingOff = false;
  private isStopped = false;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;

  constructor(
    private readonly name: string,
    clock: Clock,
    private readonly task: () => Promise<void>,
  ) {
    this.retryTimer = new Timer(clock, () => void this.runNow());
  }

  /** Requests a run. During a backoff, the scheduled retry serves the request. */
  requestRun(): void {
    if (!this.isBackingOff) void this.runNow();
  }

  /** Requests a run and ends any backoff. Resolves when that run has succeeded or failed. */
  runNow(): Promise<void> {
    this.retryTimer.stop();
    this.isBackingOff = false;
    this.isRequested = true;
    this.activeRun ??= Promise.resolve().then(() => this.runWhileRequested());
    return this.activeRun;
  }

  stop(): void {
    this.isStopped = true;
    this.retryTimer.stop();
  }

  private async runWhileRequested(): Promise<void> {
    try {
      while (this.isRequested && !this.isStopped) {
        this.isRequested = false;
        await this.task();
        this.retryDelayMs = FIRST_RETRY_DELAY_MS;
      }
    } catch (error) {
      if (!this.isStopped) this.scheduleRetry(error);
    } finally {
      this.activeRun = null;
    }
  }

  private scheduleRetry(error: unknown): void {
    logError(this.name, error);
    this.isBackingOff = true;
    this.retryTimer.start(this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }
}
