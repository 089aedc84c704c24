import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Storage } from '@/core/interfaces/Storage';
import { inDocuments } from '@/core/logic/paths';
import { restore } from '@/core/operations/backup/__tests__/backupKit';
import { openStorage } from '@/infrastructure/sqlite/openStorage';

import { sha256Of } from './builders';
import { FakeDatabase } from './fakes/FakeDatabase';
import { TestPhone } from './TestPhone';

// Users hold files like these. When a test here fails, change the app and never the fixture.
const BACKUP_V1 = readFileSync(join(__dirname, 'fixtures/backup-v1.json'), 'utf8');
const DATABASE_V1 = readFileSync(join(__dirname, 'fixtures/database-v1.sql'), 'utf8');

/** Both fixtures hold the same data. */
function releasedRows(table: string) {
  const { records } = JSON.parse(BACKUP_V1);
  return records.filter((record) => record.table === table).map(({ row }) => row);
}

async function aRestoredPhone(): Promise<TestPhone> {
  const phone = await TestPhone.create();
  await restore(phone, BACKUP_V1, 'replace');
  return phone;
}

async function openBackup(): Promise<Storage> {
  return (await aRestoredPhone()).services.storage;
}

async function openDatabase(): Promise<Storage> {
  const database = await FakeDatabase.create();
  await database.exec(DATABASE_V1);
  return openStorage(database);
}

describe.each([
  ['backup', openBackup],
  ['database', openDatabase],
])('a version 1 %s', (_, open) => {
  it.each([
    'cases',
    'evidence',
    'proofLinks',
    'promises',
    'reminders',
    'messages',
    'moneyEntries',
    'events',
    'reports',
  ])('keeps its %s', async (table) => {
    const storage = await open();

    const rows = await storage.read((records) => records[table].page(null, -1));

    expect(rows).not.toEqual([]);
    expect(rows).toMatchObject(releasedRows(table));
  });

  it('keeps its settings', async () => {
    const storage = await open();

    const settings = await storage.read((records) => records.settings.get());

    expect([settings]).toMatchObject(releasedRows('settings'));
  });

  it('can be searched', async () => {
    const storage = await open();

    const ids = await storage.read((records) => records.cases.idsMatching(['grusse']));

    expect(ids).toEqual([releasedRows('cases')[0].id]);
  });
});

describe('the files of a version 1 backup', () => {
  it.each(['evidence', 'reports'] as const)('are restored for its %s', async (table) => {
    const phone = await aRestoredPhone();
    const { filePath, sha256 } = (await phone.rows(table)).find((row) => row.filePath !== null);

    expect(sha256Of(await phone.device.files.readBytes(inDocuments(filePath)))).toBe(sha256);
  });
});
