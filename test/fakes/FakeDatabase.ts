import initSqlJs, { type Database } from 'sql.js';

import type { SqlDriver, SqlRow, SqlValue } from '@/core/interfaces/SqlDriver';

/** Real SQLite, compiled to WebAssembly and held in memory. */
export class FakeDatabase implements SqlDriver {
  private constructor(private readonly database: Database) {}

  static async create(): Promise<FakeDatabase> {
    const sqlite = await initSqlJs();
    return new FakeDatabase(new sqlite.Database());
  }

  async exec(script: string): Promise<void> {
    this.database.exec(script);
  }

  async run(sql: string, params: SqlValue[] = []): Promise<void> {
    this.database.run(sql, params);
  }

  async all(sql: string, params: SqlValue[] = []): Promise<SqlRow[]> {
    const [{ columns, values } = { columns: [], values: [] }] = this.database.exec(sql, params);
    return values.map((cells) => {
      const row: SqlRow = {};
      columns.forEach((column, index) => (row[column] = cells[index]));
      return row;
    });
  }
}
