export const POLL_INTERVAL_MS = 10_000;
export const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Doubles with each failure up to a cap. `jitter`, from 0 to 1, shortens the delay by up to half. */
export function calculateRetryDelayMs(failureCount: number, jitter: number): number {
  return Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1)) * (1 - jitter / 2);
}

/** Runs one sync attempt at a time: on request and, while polling, on a timer. */
export class SyncScheduler {
  isPolling = false;
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private latestAttempt: Promise<void> = Promise.resolve();
  private isAttemptQueued = false;

  /** `runAttempt` resolves with whether it succeeded, and never rejects. */
  constructor(private readonly runAttempt: () => Promise<boolean>) {}

  /** Resolves after an attempt that started after this call. Requests made during one attempt share the next. */
  requestAttempt(): Promise<void> {
    if (this.isAttemptQueued) return this.latestAttempt;
    this.isAttemptQueued = true;
    this.latestAttempt = this.latestAttempt.then(async () => {
      this.isAttemptQueued = false;
      clearTimeout(this.timer);
      this.failureCount = (await this.runAttempt()) ? 0 : this.failureCount + 1;
      this.scheduleAttempt();
    });
    return this.latestAttempt;
  }

  setPolling(isPolling: boolean): void {
    if (isPolling === this.isPolling) return;
    this.isPolling = isPolling;
    this.scheduleAttempt();
  }

  private scheduleAttempt(): void {
    clearTimeout(this.timer);
    if (!this.isPolling) return;
    const delayMs =
      this.failureCount === 0 ? POLL_INTERVAL_MS : calculateRetryDelayMs(this.failureCount, Math.random());
    this.timer = setTimeout(() => void this.requestAttempt(), delayMs);
  }
}
