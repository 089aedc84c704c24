import type { AppPath } from '@/core/interfaces/FileStore';
import type { Records } from '@/core/interfaces/Storage';
import { openingText, rowText } from '@/core/logic/backup/backupText';
import { rowRecordSchema, TABLE_NAMES, type TableName } from '@/core/logic/backup/format';
import { Inventory } from '@/core/logic/backup/Inventory';
import { BackupRefused, notExported } from '@/core/logic/backup/refusals';
import { nowInstant } from '@/core/logic/dates/days';

import type { Advance } from '../../LongJob';
import type { Services } from '../../Services';

import { findTextFlaw } from './hashChecks';

const ROWS_PER_PAGE = 25;

/** Starts a backup with the settings and every row. It is one read, so no write comes between. */
export function writeRows(services: Services, path: AppPath, advance: Advance): Promise<Inventory> {
  const { device, storage } = services;
  const inventory = new Inventory();

  /** Gives the id to go on from, or null after the table's last page. */
  async function writePage(
    records: Records,
    table: TableName,
    afterId: string | null,
  ): Promise<string | null> {
    const rows = await records[table].page(afterId, ROWS_PER_PAGE);
    const page = rows.map((row) => rowRecordSchema.parse({ table, row }));
    for (const record of page) {
      const flaw = inventory.admit(record) ?? (await findTextFlaw(services, record, inventory));
      if (flaw) throw new BackupRefused(notExported(flaw));
    }
    if (page.length > 0) await device.files.appendText(path, page.map(rowText).join(''));
    return rows.at(-1)?.id ?? null;
  }

  return storage.read(async (records) => {
    await device.files.appendText(path, openingText(nowInstant(), await records.settings.get()));
    for (const [index, table] of TABLE_NAMES.entries()) {
      let lastId: string | null = null;
      do {
        await advance(index / TABLE_NAMES.length);
        lastId = await writePage(records, table, lastId);
      } while (lastId !== null);
    }
    return inventory;
  });
}
