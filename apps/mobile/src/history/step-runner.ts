import { createStore } from 'zustand/vanilla';
import { hasErrorCode, isTransientError } from '../api/api-error';
import type { Clock } from '../platform/clock';
import { logError } from '../utils/errors';
import { RetryingTask } from '../utils/retrying-task';

/** Runs one direction's steps. It retries a network failure, and keeps any other for the user. */
export class StepRunner {
  readonly store = createStore<{ error: unknown }>(() => ({ error: null }));

  private readonly task: RetryingTask;
  private controller = new AbortController();

  constructor(name: string, clock: Clock, runStep: (signal: AbortSignal) => Promise<void>) {
    this.task = new RetryingTask(name, clock, async () => {
      this.controller = new AbortController();
      this.store.setState({ error: null });
      try {
        await runStep(this.controller.signal);
      } catch (error) {
        if (isTransientError(error) || hasErrorCode(error, 'rate_limited')) throw error;
        logError(name, error);
        this.store.setState({ error });
      }
    });
  }

  requestStep(): void {
    void this.task.runNow();
  }

  abortStep(): void {
    this.controller.abort();
  }

  stop(): void {
    this.task.stop();
    this.abortStep();
  }
}
