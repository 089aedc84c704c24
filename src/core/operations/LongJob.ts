/** How a screen follows an operation that takes a while, and stops it. */
export interface LongJob {
  signal: Pick<AbortSignal, 'aborted'>;
  /** From 0 to 1. */
  onProgress(fraction: number): void;
}

export interface Cancelled {
  status: 'cancelled';
}

/** Thrown from wherever the work stands, which also rolls back a transaction around it. */
class JobCancelled extends Error {}

/** Reports a fraction from 0 to 1. Throws `JobCancelled` once the user has cancelled. */
export type Advance = (fraction: number) => Promise<void>;

const MAX_BUSY_MILLISECONDS = 100;

export function followJob(job: LongJob): Advance {
  let busySince = performance.now();
  return async (fraction) => {
    job.onProgress(fraction);
    // Awaiting a call that answers at once does not let the screen draw or take a tap.
    if (performance.now() - busySince >= MAX_BUSY_MILLISECONDS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      busySince = performance.now();
    }
    if (job.signal.aborted) throw new JobCancelled();
  };
}

/** Lets one step count from 0 to 1 within its share of the whole. */
export function between(from: number, to: number, advance: Advance): Advance {
  return (fraction) => advance(from * (1 - fraction) + to * fraction);
}

/** Gives the work's result, or `Cancelled` if the user stopped it. */
export async function unlessCancelled<Result>(work: Promise<Result>): Promise<Result | Cancelled> {
  try {
    return await work;
  } catch (error) {
    if (error instanceof JobCancelled) return { status: 'cancelled' };
    throw error;
  }
}
