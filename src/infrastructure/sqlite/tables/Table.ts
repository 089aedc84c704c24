import { z } from 'zod';

import type { SqlDriver, SqlRow, SqlValue } from '@/core/interfaces/SqlDriver';
import type { Repository } from '@/core/interfaces/Storage';

export type FlatRecord = { id: string } & Record<string, SqlValue | boolean>;
export type RecordSchema<Model> = z.ZodType<Model> & { shape: z.ZodRawShape };

const textsSchema = z.array(z.string());

function toSqlValue(value: SqlValue | boolean): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  // iOS cuts a bound text short at the first NUL.
  return typeof value === 'string' ? value.replaceAll('\0', '') : value;
}

/** A table whose columns are the fields of a record's schema, under the same names. */
export class Table<Model extends FlatRecord> implements Repository<Model> {
  private readonly columns: string;
  private readonly booleanColumns: string[];

  constructor(
    protected readonly driver: SqlDriver,
    private readonly name: string,
    private readonly schema: RecordSchema<Model>,
  ) {
    const fields = Object.keys(schema.shape);
    this.columns = fields.join(', ');
    this.booleanColumns = fields.filter((field) => schema.shape[field] instanceof z.ZodBoolean);
  }

  find(id: string): Promise<Model | null> {
    return this.selectFirst('WHERE id = ?', [id]);
  }

  async get(id: string): Promise<Model> {
    const record = await this.find(id);
    if (!record) throw new Error(`No row in ${this.name} has the id ${id}.`);
    return record;
  }

  async insert(record: Model): Promise<void> {
    const row = this.toRow(this.schema.parse(record));
    const columns = Object.keys(row);
    const slots = columns.map(() => '?');
    await this.driver.run(
      `INSERT INTO ${this.name} (${columns.join(', ')}) VALUES (${slots.join(', ')})`,
      Object.values(row).map(toSqlValue),
    );
  }

  async update(id: string, changes: Partial<Model>): Promise<Model> {
    const record = this.schema.parse({ ...(await this.get(id)), ...changes });
    const fields = Object.entries(this.toRow(record)).filter(([column]) => column !== 'id');
    const assignments = fields.map(([column]) => `${column} = ?`).join(', ');
    const values = fields.map(([, value]) => toSqlValue(value));
    await this.driver.run(`UPDATE ${this.name} SET ${assignments} WHERE id = ?`, [...values, id]);
    return record;
  }

  remove(id: string): Promise<void> {
    return this.driver.run(`DELETE FROM ${this.name} WHERE id = ?`, [id]);
  }

  ids(): Promise<string[]> {
    return this.selectTexts('id');
  }

  page(afterId: string | null, limit: number): Promise<Model[]> {
    const start = `COALESCE((SELECT rowid FROM ${this.name} WHERE id = ?), 0)`;
    return this.select(`WHERE rowid > ${start} ORDER BY rowid LIMIT ?`, [afterId, limit]);
  }

  /** A table that stores more than the record, such as its folded text, adds it here. */
  protected toRow(record: Model): FlatRecord {
    return record;
  }

  protected async select(clause: string, params: SqlValue[] = []): Promise<Model[]> {
    const rows = await this.driver.all(
      `SELECT ${this.columns} FROM ${this.name} ${clause}`,
      params,
    );
    return rows.map((row) => this.fromRow(row));
  }

  protected async selectFirst(clause: string, params: SqlValue[] = []): Promise<Model | null> {
    const [record] = await this.select(`${clause} LIMIT 1`, params);
    return record ?? null;
  }

  protected async selectTexts(
    column: string,
    clause: string = '',
    params: SqlValue[] = [],
  ): Promise<string[]> {
    const rows = await this.driver.all(`SELECT ${column} FROM ${this.name} ${clause}`, params);
    return textsSchema.parse(rows.map((row) => row[column]));
  }

  private fromRow(row: SqlRow): Model {
    for (const column of this.booleanColumns) row[column] = row[column] !== 0;
    return this.schema.parse(row);
  }
}
