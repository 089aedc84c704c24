import { z } from 'zod';

import type { SqlDriver } from '@/core/interfaces/SqlDriver';
import type { SettingsRepository } from '@/core/interfaces/Storage';
import { settingsSchema, type Settings } from '@/core/models/Settings';

import { Table } from './Table';

const ONLY_ROW = 'settings';
const rowSchema = settingsSchema.extend({ id: z.string() });

export class SettingsTable implements SettingsRepository {
  private readonly table: Table<z.infer<typeof rowSchema>>;

  constructor(driver: SqlDriver) {
    this.table = new Table(driver, 'settings', rowSchema);
  }

  async get(): Promise<Settings> {
    return settingsSchema.parse(await this.table.get(ONLY_ROW));
  }

  async update(changes: Partial<Settings>): Promise<void> {
    await this.table.update(ONLY_ROW, changes);
  }

  async initialise(settings: Settings): Promise<void> {
    if (await this.table.find(ONLY_ROW)) return;
    await this.table.insert({ ...settings, id: ONLY_ROW });
  }
}
