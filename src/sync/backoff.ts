const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Runs a callback after delays that double, with jitter so that devices do not retry in step. */
export class Backoff {
  private attemptCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly callback: () => void) {}

  /** Does nothing while a call is already scheduled. */
  schedule(minimumDelayMs = 0): void {
    if (this.timer !== undefined) return;
    const delayMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** this.attemptCount++);
    this.timer = setTimeout(
      () => {
        this.timer = undefined;
        this.callback();
      },
      Math.max(minimumDelayMs, delayMs * (0.5 + Math.random() / 2)),
    );
  }

  /** Cancels the scheduled call and returns to the first delay. */
  reset(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.attemptCount = 0;
  }
}
