import type { SqlDriver } from '@/core/interfaces/SqlDriver';

export async function inTransaction<Result>(
  driver: SqlDriver,
  work: () => Promise<Result>,
): Promise<Result> {
  await driver.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await driver.exec('COMMIT');
    return result;
  } catch (fault) {
    // On a full disk SQLite has already rolled back, and the second refusal must not hide the first.
    await Promise.allSettled([driver.exec('ROLLBACK')]);
    throw fault;
  }
}
