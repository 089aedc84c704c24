/** Runs a job once every earlier job has ended, and gives its result. */
export type Queue = <Result>(job: () => Promise<Result>) => Promise<Result>;

export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = Promise.allSettled([result]).then(() => undefined);
    return result;
  };
}
