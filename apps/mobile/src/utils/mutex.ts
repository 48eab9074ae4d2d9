/** Runs asynchronous tasks one at a time, in the order of submission. */
export class Mutex {
  private tail: Promise<unknown> = Promise.resolve();

  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(task, task);
    this.tail = result;
    return result;
  }
}
