const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 30_000;

/** Doubles with each failure up to a cap. The jitter keeps devices from returning all at once. */
export const backoffMs = (failures: number): number =>
  Math.min(FIRST_DELAY_MS * 2 ** (failures - 1), LONGEST_DELAY_MS) * (0.5 + Math.random() / 2);

/** Runs a job whenever it is woken, one run at a time. A failed run is repeated after a pause, without end. */
export class Loop {
  private state: 'stopped' | 'idle' | 'running' = 'stopped';
  private isWanted = false;
  private failures = 0;
  private retry?: ReturnType<typeof setTimeout>;

  constructor(private readonly job: () => Promise<void>) {}

  start(): void {
    this.state = 'idle';
    this.wake();
  }

  wake(): void {
    this.isWanted = true;
    if (this.state !== 'idle') return;
    clearTimeout(this.retry);
    this.isWanted = false;
    this.state = 'running';
    this.job().then(
      () => this.finish(0),
      () => this.finish(this.failures + 1),
    );
  }

  stop(): void {
    this.state = 'stopped';
    clearTimeout(this.retry);
  }

  private finish(failures: number): void {
    if (this.state === 'stopped') return;
    this.state = 'idle';
    this.failures = failures;
    if (this.isWanted) this.wake();
    else if (failures) this.retry = setTimeout(() => this.wake(), backoffMs(failures));
  }
}
