/** How a screen follows an operation that takes a while, and stops it. */
export interface LongJob {
  signal: Pick<AbortSignal, 'aborted'>;
  /** From 0 to 1. */
  onProgress(fraction: number): void;
}

export interface Cancelled {
  status: 'cancelled';
}
