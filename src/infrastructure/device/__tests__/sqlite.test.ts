import { openDatabaseAsync } from 'expo-sqlite';

import { openStorage } from '@/infrastructure/sqlite/openStorage';
import { aCase } from 'test/builders';
import { FakeDatabase } from 'test/fakes/FakeDatabase';

import { openDatabase } from '../sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

describe('the database on the phone', () => {
  it("carries a record through the app's storage", async () => {
    const sqlite = await FakeDatabase.create();
    jest.mocked(openDatabaseAsync).mockResolvedValue({
      execAsync: (script) => sqlite.exec(script),
      runAsync: (sql, params) => sqlite.run(sql, params),
      getAllAsync: (sql, params) => sqlite.all(sql, params),
    });
    const storage = await openStorage(await openDatabase());

    await storage.write((records) => records.cases.insert(aCase()));

    expect(await storage.read((records) => records.cases.get(aCase().id))).toEqual(aCase());
  });

  it('fails when the file cannot be opened', async () => {
    jest.mocked(openDatabaseAsync).mockRejectedValue(new Error('Could not open database'));

    await expect(openDatabase()).rejects.toThrow('Could not open database');
  });
});
