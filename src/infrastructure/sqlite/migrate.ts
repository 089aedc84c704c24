import { z } from 'zod';

import type { SqlDriver } from '@/core/interfaces/SqlDriver';

import { initialSchema } from './migrations/001-initial';
import { inTransaction } from './transaction';

/** The script at index n takes a database from version n to n + 1. A released one never changes. */
const MIGRATIONS = [initialSchema];

export class NewerDatabaseError extends Error {}

export async function migrate(driver: SqlDriver): Promise<void> {
  const [row] = await driver.all('PRAGMA user_version');
  const version = z.int().parse(row?.user_version);
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(`The database is at version ${version}.`);
  }

  for (const [index, script] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await inTransaction(driver, () => driver.exec(`${script} PRAGMA user_version = ${index + 1};`));
  }
}
