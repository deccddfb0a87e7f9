const firstRetryDelayMs = 1000;
const maxRetryDelayMs = 30_000;

/** Calls back after a delay that doubles with each consecutive failure. */
export class RetryTimer {
  private readonly callback: () => void;
  private failureCount = 0;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(callback: () => void) {
    this.callback = callback;
  }

  scheduleRetry(): void {
    const retryDelayMs = Math.min(maxRetryDelayMs, firstRetryDelayMs * 2 ** this.failureCount);
    this.failureCount += 1;
    clearTimeout(this.timer);
    this.timer = setTimeout(this.callback, retryDelayMs);
  }

  reset(): void {
    this.failureCount = 0;
    clearTimeout(this.timer);
  }
}
