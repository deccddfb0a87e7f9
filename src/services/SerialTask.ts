/** Runs one task at a time, and merges the requests that arrive while it is running. */
export class SerialTask {
  private readonly task: () => Promise<void>;
  private lastRun: Promise<unknown> = Promise.resolve();
  private queuedRun: Promise<void> | null = null;

  constructor(task: () => Promise<void>) {
    this.task = task;
  }

  /** Settles with the first run that starts after this call. */
  run(): Promise<void> {
    if (!this.queuedRun) {
      this.queuedRun = this.lastRun.then(() => {
        this.queuedRun = null;
        return this.task();
      });
      // Callers receive the rejection through `queuedRun`; the chain itself must continue.
      this.lastRun = this.queuedRun.catch(() => undefined);
    }
    return this.queuedRun;
  }

  /** For a task that records its own failures. */
  schedule(): void {
    void this.run();
  }

  async waitUntilIdle(): Promise<void> {
    await this.lastRun;
  }
}
