/** From half to one and a half times `ms`, so that a hall of phones does not act at once. */
export const spread = (ms: number): number => ms * (0.5 + Math.random());

/** Runs one retry at a time, after pauses that grow from `first` to `last` milliseconds. */
export class Backoff {
  private timer?: ReturnType<typeof setTimeout>;
  private failures = 0;

  constructor(private readonly pauses: { first: number; last: number; growth?: number }) {}

  schedule(retry: () => void): void {
    const { first, last, growth = 2 } = this.pauses;
    this.cancel();
    this.timer = setTimeout(retry, spread(Math.min(first * growth ** this.failures++, last)));
  }

  cancel(): void {
    clearTimeout(this.timer);
  }

  /** The next pause is the first again. */
  reset(): void {
    this.failures = 0;
  }
}
