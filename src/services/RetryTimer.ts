const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Calls back after a delay that doubles with each consecutive failure. */
export class RetryTimer {
  private readonly callback: () => void;
  private failureCount = 0;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(callback: () => void) {
    this.callback = callback;
  }

  scheduleRetry(): void {
    const retryDelayMs = Math.min(
      MAX_RETRY_DELAY_MS,
      FIRST_RETRY_DELAY_MS * 2 ** this.failureCount,
    );
    this.failureCount += 1;
    clearTimeout(this.timer);
    this.timer = setTimeout(this.callback, retryDelayMs);
  }

  reset(): void {
    this.failureCount = 0;
    clearTimeout(this.timer);
  }
}
