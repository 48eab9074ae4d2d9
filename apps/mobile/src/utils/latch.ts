/** Blocks its waiters until it is released, and then stays released. */
export class Latch {
  private readonly released: Promise<void>;
  private resolveReleased?: () => void;

  constructor() {
    this.released = new Promise((resolve) => {
      this.resolveReleased = resolve;
    });
  }

  release(): void {
    this.resolveReleased?.();
  }

  waitForRelease(): Promise<void> {
    return this.released;
  }
}
